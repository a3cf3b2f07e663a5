import type {Scene} from '../scene';
import {type Step} from '../steps';

/** A scene that opens Search on the sample data, types `query`, then runs `prepare`. */
function createSearchScene(name: string, query: string, prepare?: Step): Scene {
  return {
    name,
    options: {sample: true},
    async prepare(page, app) {
      await app.navigate('Search');
      await page.getByRole('searchbox').fill(query);
      await prepare?.(page, app);
    },
  };
}

export const scenes: Scene[] = [
  createSearchScene('prompt', ''),
  createSearchScene('results', 'cafe'),
  createSearchScene('no-results', 'zebra'),
  createSearchScene('selection', 'lunch', async (page, {t}) => {
    await page
      .getByRole('button', {name: t('bookkeeping.selection.start')})
      .click();
    await page.getByRole('checkbox', {name: 'Lunch'}).first().click();
  }),
  {
    name: 'filtered',
    options: {sample: true},
    prepare: (_page, {navigate, t}) =>
      navigate('Search', {
        title: t('builtIns.category.expense.food'),
        filter: {
          categoryId: 'category.expense.food',
          startDate: '2027-03-01',
          endDate: '2027-03-31',
        },
      }),
  },
  ...(['dates', 'category'] as const).map(name =>
    createSearchScene(`${name}-filter`, '', (page, {t}) =>
      page
        .getByRole('checkbox', {name: t(`bookkeeping.search.filters.${name}`)})
        .click(),
    ),
  ),
  createSearchScene('amount-filter-error', '', async (page, {t}) => {
    await page
      .getByRole('checkbox', {name: t('bookkeeping.search.filters.amount')})
      .click();
    await page.getByLabel(t('bookkeeping.search.minAmount')).fill('50');
    await page.getByLabel(t('bookkeeping.search.maxAmount')).fill('20');
    await page.getByRole('button', {name: t('common.actions.done')}).click();
  }),
];
