export const premium = {
  title: 'Premium',
  getPremium: 'Get Premium',
  activeTitle: 'You have Premium',
  status: {
    lifetime: 'Yours for good. Thank you!',
    yearly: 'Paid until {{date}}. Thank you!',
  },
  pitches: {
    general: {
      title: 'Get more from Tallyjar',
      message: 'Back up your data, type less and save without limits.',
    },
    sync: {
      title: 'Keep your data safe',
      message: 'Premium backs up every change and keeps your phones in step.',
    },
    autoRules: {
      title: 'Let the regulars record themselves',
      message: 'Premium adds your rent, salary and subscriptions on time.',
    },
    import: {
      title: 'Bring in your bills',
      message: 'Premium turns a bank, Alipay or WeChat Pay bill into entries.',
    },
    plans: {
      title: 'Save for more things at once',
      message:
        'You can have {{planLimit}} active plans for free. Premium has no limit.',
    },
    ledgers: {
      title: 'A ledger for everything',
      message:
        'You can add {{ledgerLimit}} ledgers of your own for free. Premium has no limit.',
    },
  },
  benefits: {
    sync: 'Cloud backup and sync',
    autoRules: 'Automatic recording',
    import: 'Bill import',
    plans: 'Unlimited savings plans',
    ledgers: 'Unlimited ledgers',
  },
  products: {
    yearly: {
      title: 'Yearly',
      period: 'a year',
      buy: 'Subscribe for {{price}} a year',
      terms:
        'Your {{store}} account is charged {{price}} now and every year. The subscription renews automatically unless you cancel it in your {{store}} account at least 24 hours before the year ends.',
    },
    lifetime: {
      title: 'Lifetime',
      period: 'pay once',
      buy: 'Buy for {{price}}',
      terms:
        'Your {{store}} account is charged {{price}} once. Nothing renews.',
    },
  },
  upgrade: {
    title: 'Switch to Lifetime',
    message:
      'Pay once and keep Premium for good. Afterwards, cancel your subscription so that it does not renew.',
    cancelSubscription:
      'Your subscription still renews until you cancel it in the store where you bought it.',
  },
  loadingPrices: 'Loading prices',
  storeUnavailable:
    'Prices could not be loaded. Check your connection and your {{store}} account.',
  restore: 'Restore purchases',
  outcomes: {
    cancelled: 'Purchase cancelled. You were not charged.',
    pending:
      'Your purchase is waiting for approval or payment. Premium starts once it goes through.',
    purchaseFailed: 'The purchase did not go through. Try again.',
    nothingToRestore: 'This {{store}} account has no active Premium purchase.',
    restoreFailed: 'Your purchases could not be restored. Try again.',
  },
  termsOfUse: 'Terms of use',
  manageSubscription: 'Manage subscription',
  linkFailed: 'The page could not be opened.',
};
