export const sync = {
  title: 'Backup and sync',
  syncNow: 'Sync now',
  seePremium: 'See Premium',
  account: 'Account',
  lastSync: 'Last sync',
  neverSynced: 'Not yet',
  pending: 'Waiting to upload',
  nothingPending: 'Nothing',
  changeCount_one: '{{count, number}} change',
  changeCount_other: '{{count, number}} changes',
  restoredPercent: '{{percent}}% restored',
  intro: {
    title: 'Keep your data safe',
    message: 'Sign in to back up this phone, or to restore your backup.',
    owner: 'The data on this phone belongs to {{email}}.',
    backup: 'Automatic backup',
    backupDetail: 'Every change is saved to the cloud.',
    devices: 'The same on every phone',
    devicesDetail: 'Entries appear on your other phones at once.',
    premium: 'Signing in is free. Backup and sync need Premium.',
  },
  status: {
    signedOut: 'Not signed in',
    sessionExpired: 'Sign in again',
    restoring: 'Restoring your data',
    syncing: 'Syncing',
    pending: 'Waiting to sync',
    synced: 'Up to date',
    offline: 'No connection',
    serverError: 'Sync is unavailable',
    rateLimited: 'Sync is delayed',
    storageError: 'Changes not saved',
    premiumRequired: 'Sync needs Premium',
    purchaseOwnedByAnotherUser: 'Premium is on another account',
    updateRequired: 'Update Tallyjar to sync',
  },
  statusDetail: {
    sessionExpired:
      'You have been signed out. Your changes are safe on this phone, and will upload when you sign in.',
    restoring:
      'You can use the app meanwhile. If the restore is interrupted, it picks up where it stopped.',
    syncing: 'Sending your changes and fetching the latest.',
    pending: 'Your latest changes will upload in a moment.',
    synced: 'Changes are backed up as you make them.',
    offline:
      'Your changes are safe on this phone, and will upload when you are back online.',
    serverError:
      'Something went wrong on our side. Your changes are safe on this phone, and we will keep trying.',
    rateLimited:
      'The server is busy. Your changes are safe on this phone, and sync will resume by itself.',
    storageError:
      'This phone could not save your latest changes. Free up some storage, and they will upload.',
    premiumRequired:
      'Everything on this phone still works. Your changes will upload once Premium is active.',
    purchaseOwnedByAnotherUser:
      'Your purchase is linked to a different email address. Sign in with that address to sync.',
    updateRequired:
      'This version is too old to sync. Your changes are safe, and will upload after you update the app.',
  },
  rejected: {
    title_one: '{{count, number}} record not backed up',
    title_other: '{{count, number}} records not backed up',
    message:
      'The server refused these records. They stay on this phone, and are sent again when you edit them or update the app.',
    more: 'And {{count, number}} more',
  },
  collections: {
    settings: 'Settings',
    ledgers: 'Ledger',
    categories: 'Category',
    labels: 'Label',
    accounts: 'Account',
    balanceAdjustments: 'Balance adjustment',
    plans: 'Plan',
    planSlots: 'Deposit',
    debts: 'Debt',
    debtPayments: 'Repayment',
    autoRules: 'Automatic rule',
    entries: 'Entry',
  },
  signIn: {
    title: 'Sign in',
    heading: 'Sign in with your email',
    message:
      'We will send you a code, so there is no password to remember. New here? This creates your account.',
    fixedEmailMessage: 'We will send a 6-digit code to {{email}}.',
    email: 'Email',
    emailPlaceholder: 'you@example.com',
    sendCode: 'Send code',
    codeHeading: 'Check your email',
    codeMessage: 'Enter the 6-digit code that we sent to {{email}}.',
    code: 'Code',
    codeHint: 'It works for 10 minutes. Not there? Check your spam folder.',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way. Earlier codes no longer work.',
    changeEmail: 'Use another email',
    notNow: 'Not now',
  },
  errors: {
    invalidEmail: 'Enter an email address, like you@example.com.',
    incorrectCode: 'That code is not right. Check the latest email.',
    codeExpired: 'That code has expired or was tried too often. Get a new one.',
    offline: 'No connection. Check your internet and try again.',
    rateLimited_one: 'Too many tries. Try again in {{count, number}} minute.',
    rateLimited_other:
      'Too many tries. Try again in {{count, number}} minutes.',
    mailUnavailable: 'We could not send the email. Try again in a few minutes.',
    other: 'Something went wrong. Try again in a moment.',
  },
  otherOwner: {
    title: 'This phone holds another account’s data',
    message:
      'It belongs to {{ownerEmail}}. To sign in as {{email}}, erase it first. You can export a copy before you do.',
    pending_one: '{{count, number}} change exists only on this phone.',
    pending_other: '{{count, number}} changes exist only on this phone.',
    export: 'Export the data',
    erase: 'Erase and sign in',
  },
  signOut: {
    action: 'Sign out',
    detail: 'Your data stays on this phone.',
    done: 'Signed out',
  },
  deleteAccount: {
    action: 'Delete account',
    detail: 'Erases your cloud backup.',
    title: 'Delete your account?',
    message:
      'The account {{email}} and its cloud backup will be erased for good. The data on this phone stays. A subscription continues until you cancel it in your app store.',
    done: 'Account deleted',
  },
};
