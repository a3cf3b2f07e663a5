import type {Page} from '@playwright/test';

import {BUILT_IN_CATEGORIES} from '../../../src/domain/builtInRecords';
import {fromCents, MAX_AMOUNT} from '../../../src/domain/money';
import {PERIOD_UNITS} from '../../../src/domain/statistics/periods';
import {
  createCategory,
  createEntry,
  createLabel,
  createLedger,
} from '../../factories';
import type {PreviewDriver} from '../../support/PreviewDriver';
import type {Scene} from '../scene';
import {type Step} from '../steps';

interface View {
  subject?: 'Savings' | 'Bookkeeping';
  unit?: (typeof PERIOD_UNITS)[number];
  kind?: 'line' | 'bar';
  /** The heading to scroll to the top. */
  getHeading?(t: PreviewDriver['t']): string;
  interact?(page: Page, app: PreviewDriver): Promise<unknown>;
}

/** A canvas animation changes no element, so the harness cannot see it end. */
const CHART_ANIMATION_TIMEOUT_MS = 600;
const SAMPLE = {sample: true};
const LONG_NAME = 'Grandmother’s ninetieth birthday party';

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', {name}).last().click();
}

async function openFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name: new RegExp(`^${name}[:：]`)}).click();
}

function showView({
  subject = 'Bookkeeping',
  unit = 'week',
  kind = 'bar',
  getHeading,
  interact,
}: View): Step {
  return async (page, app) => {
    await app.setPreferences({chartKind: kind});
    await app.navigate('Tabs', {screen: 'Statistics'});
    await chooseOption(page, app.t(`common.tabs.${subject}`));
    await chooseOption(page, app.t(`statistics.units.${unit}`));
    await interact?.(page, app);
    await app.waitUntilIdle();
    if (getHeading) {
      await page
        .getByRole('heading', {name: getHeading(app.t)})
        .evaluate(heading => heading.parentElement?.scrollIntoView());
    }
    await page.waitForTimeout(CHART_ANIMATION_TIMEOUT_MS);
  };
}

async function showBalance(page: Page, {t}: PreviewDriver): Promise<void> {
  await openFilter(page, t('statistics.measure'));
  await chooseOption(page, t('common.balance'));
}

const combinationScenes = (['Bookkeeping', 'Savings'] as const).flatMap(
  subject =>
    PERIOD_UNITS.flatMap(unit =>
      (['bar', 'line'] as const).map(kind => ({
        name: `${subject.toLowerCase()}-${unit}-${kind}`,
        options: SAMPLE,
        prepare: showView({subject, unit, kind}),
      })),
    ),
);

const manyShares = {
  entries: BUILT_IN_CATEGORIES.filter(({type}) => type === 'expense').map(
    ({id}, index) =>
      createEntry({
        categoryId: id,
        amount: fromCents(Math.round(40_000 * 0.7 ** index)),
      }),
  ),
};

const extremes = {
  ledgers: [createLedger({id: 'party', name: LONG_NAME})],
  categories: [createCategory({id: 'party', name: LONG_NAME})],
  labels: [createLabel({id: 'party', name: LONG_NAME})],
  entries: ['08', '09', '09', '10', '11', '11', '11', '12'].map((day, index) =>
    createEntry({
      ledgerId: 'party',
      occurredAt: `2027-03-${day}T12:00:00`,
      ...(index > 0 && {
        amount: MAX_AMOUNT,
        categoryId: 'party',
        labelIds: ['party'],
      }),
    }),
  ),
};

async function showLongLedger(page: Page, {t}: PreviewDriver): Promise<void> {
  await openFilter(page, t('common.fields.ledger'));
  await chooseOption(page, LONG_NAME);
}

export const scenes: Scene[] = [
  ...combinationScenes,
  {
    name: 'card-categories',
    options: SAMPLE,
    prepare: showView({
      unit: 'month',
      getHeading: t => t('statistics.categories'),
    }),
  },
  {
    name: 'card-labels',
    options: SAMPLE,
    prepare: showView({unit: 'month', getHeading: t => t('statistics.labels')}),
  },
  {
    name: 'card-subcategories',
    options: SAMPLE,
    prepare: showView({
      unit: 'month',
      interact: (page, {t}) =>
        page
          .getByRole('button', {
            name: new RegExp(`^${t('builtIns.category.expense.food')},`),
          })
          .click(),
    }),
  },
  {
    name: 'card-cumulative',
    options: SAMPLE,
    prepare: showView({
      subject: 'Savings',
      unit: 'month',
      getHeading: t => t('statistics.cumulative.titleWithSchedule'),
    }),
  },
  {
    name: 'card-heatmap',
    options: SAMPLE,
    prepare: showView({
      subject: 'Savings',
      unit: 'year',
      interact: (page, {t}) =>
        page.getByRole('button', {name: t('dates.previousYear')}).click(),
      getHeading: t => t('statistics.heatmap.title', {year: 2026}),
    }),
  },
  {
    name: 'card-plan-picker',
    options: SAMPLE,
    prepare: showView({
      subject: 'Savings',
      interact: (page, {t}) => openFilter(page, t('statistics.plan')),
    }),
  },
  {name: 'state-empty', prepare: showView({})},
  {name: 'state-no-plans', prepare: showView({subject: 'Savings'})},
  {
    name: 'state-future-week',
    options: SAMPLE,
    prepare: showView({
      subject: 'Savings',
      interact: (page, {t}) =>
        page.getByRole('button', {name: t('statistics.nextWeek')}).click(),
    }),
  },
  {
    name: 'state-one-point',
    records: {entries: [createEntry()]},
    prepare: showView({kind: 'line'}),
  },
  {
    name: 'state-balance-week',
    options: SAMPLE,
    prepare: showView({interact: showBalance}),
  },
  {
    name: 'state-balance-month',
    options: SAMPLE,
    prepare: showView({unit: 'month', kind: 'line', interact: showBalance}),
  },
  {
    name: 'state-negative-balance',
    records: manyShares,
    prepare: showView({interact: showBalance}),
  },
  {
    name: 'state-chart-error',
    options: SAMPLE,
    async prepare(page, {errors, navigate, setPreferences, t}) {
      // Skia rejects the line's path, which is the only one with a curve.
      await page.evaluate(`{
        const parsePath = CanvasKit.Path.MakeFromSVGString;
        CanvasKit.Path.MakeFromSVGString = svgPath =>
          svgPath.includes('C') ? null : parsePath(svgPath);
      }`);
      await setPreferences({chartKind: 'line'});
      await navigate('Tabs', {screen: 'Statistics'});
      await page.getByText(t('statistics.chartFailed')).first().waitFor();
      // React logs the error that the boundary caught.
      errors.length = 0;
    },
  },
  {
    name: 'state-many-shares',
    records: manyShares,
    prepare: showView({getHeading: t => t('statistics.categories')}),
  },
  {
    name: 'state-extremes',
    records: extremes,
    prepare: showView({interact: showLongLedger}),
  },
  {
    name: 'state-extreme-shares',
    records: extremes,
    prepare: showView({
      interact: showLongLedger,
      getHeading: t => t('statistics.categories'),
    }),
  },
];
