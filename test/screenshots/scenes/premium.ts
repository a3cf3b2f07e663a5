import type {Page} from '@playwright/test';
import type {BillingOutcome} from '../../../dev/fakes/billing';
import {PRODUCT_IDS} from '../../../src/services/types';
import {createAutoRule} from '../../factories';
import type {Scene} from '../scene';

function setOutcome(page: Page, outcome: BillingOutcome): Promise<void> {
  return page.evaluate(value => {
    Object.assign(window.tallyjar.services.billing, {
      outcome: value,
      slowDelayMs: 60_000,
    });
  }, outcome);
}

function createPricesScene(name: string, outcome: BillingOutcome): Scene {
  return {
    name,
    async prepare(page, {navigate}) {
      await setOutcome(page, outcome);
      await navigate('Paywall');
    },
  };
}

function createTransactionScene(
  name: string,
  outcome: BillingOutcome,
  transaction: 'purchase' | 'restore' = 'purchase',
): Scene {
  return {
    name,
    async prepare(page, {navigate, t}) {
      await navigate('Paywall', {feature: 'import'});
      await page.getByRole('radiogroup').waitFor();
      await setOutcome(page, outcome);
      const label =
        transaction === 'purchase'
          ? t('premium.products.yearly.buy', {price: '$14.99'})
          : t('premium.restore');
      await page.getByRole('button', {name: label}).click();
    },
  };
}

export const scenes: Scene[] = [
  createPricesScene('offer', 'succeed'),
  {
    name: 'plan-limit',
    async prepare(page, {navigate}) {
      await navigate('Paywall', {feature: 'plans'});
      await page.getByRole('radio').last().click();
    },
  },
  createPricesScene('prices-loading', 'slow'),
  createPricesScene('store-unavailable', 'unavailable'),
  createTransactionScene('purchasing', 'slow'),
  createTransactionScene('cancelled', 'cancel'),
  createTransactionScene('failed', 'fail'),
  createTransactionScene('pending', 'pending'),
  createTransactionScene('nothing-to-restore', 'succeed', 'restore'),
  createTransactionScene('restore-failed', 'fail', 'restore'),
  createTransactionScene('yearly', 'succeed'),
  {
    name: 'upgrade',
    async prepare(page, {navigate, t, waitUntilIdle}) {
      await page.evaluate(productId => {
        window.tallyjar.services.billing.grantPurchase(productId);
        window.tallyjar.resumeAfter(0);
      }, PRODUCT_IDS.yearly);
      await waitUntilIdle();
      await navigate('Paywall');
      await page
        .getByRole('button', {name: t('premium.upgrade.title')})
        .click();
    },
  },
  {
    name: 'rules-paused',
    records: {autoRules: [createAutoRule()]},
    prepare: (_page, {navigate}) => navigate('Tabs', {screen: 'Bookkeeping'}),
  },
  {
    name: 'lifetime',
    options: {premium: true},
    prepare: (_page, {navigate}) => navigate('Paywall'),
  },
];
