export const lock = {
  title: 'PIN lock',
  switch: 'Lock with a PIN',
  enabledHeading: 'Tallyjar is protected',
  disabledHeading: 'Keep your money private',
  description:
    'The lock asks for your PIN when Tallyjar opens, and after a minute away from it.',
  enterPin: 'Enter your PIN',
  digitsEntered_one: '{{count}} digit entered',
  digitsEntered_other: '{{count}} digits entered',
  wrongPin_one: 'Wrong PIN. {{count}} try left.',
  wrongPin_other: 'Wrong PIN. {{count}} tries left.',
  lockedOut_one: 'Too many wrong PINs. Try again in {{count}} second.',
  lockedOut_other: 'Too many wrong PINs. Try again in {{count}} seconds.',
  checkFailed: 'Your PIN could not be checked. Try again.',
  unreadable: {
    title: 'Tallyjar is locked',
    message:
      'Your phone’s secure storage did not answer. Your data is untouched. Try again, or restart your phone.',
  },
  biometrics: {
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
    prompt: 'Unlock Tallyjar',
    usePin: 'Use PIN',
  },
  editor: {
    titles: {
      create: 'Set a PIN',
      change: 'Change PIN',
      disable: 'Turn off the lock',
      replace: 'Set a PIN',
    },
    results: {
      create: 'PIN lock is on',
      change: 'PIN changed',
      disable: 'PIN lock is off',
      replace: 'PIN lock is on',
    },
    current: 'Enter your current PIN',
    choose: 'Choose a PIN',
    chooseNew: 'Choose a new PIN',
    hint: 'Use {{min}} to {{max}} digits.',
    replaceHint:
      'The lock is off until you choose one. Use {{min}} to {{max}} digits.',
    confirm: 'Enter it again',
    startAgain: 'Start again',
    mismatch: 'The two PINs were different. Try again.',
    saveFailed: 'Your PIN could not be saved. Try again.',
    removeFailed: 'The lock could not be turned off. Try again.',
  },
  recovery: {
    signedOutTitle: 'You are not signed in',
    byEmail:
      'If you forget your PIN, you can get back in with a code sent to {{email}}.',
    resetOnly:
      'Without an account, the only way past a forgotten PIN is to erase this phone’s data. Signing in is free.',
  },
  forgot: {
    title: 'Forgot PIN?',
    message: 'Prove that this data is yours, or start again.',
    noOwner:
      'This data is not linked to an account, so the only way in is to erase it and start again.',
    unknownOwner:
      'Your data could not be opened, so we can’t tell whose account it belongs to. Restart or update Tallyjar before you erase anything.',
    signIn: 'Unlock by email',
    signInDetail: 'We send a code to your account. Everything is kept.',
    resetDetail:
      'Erases this phone’s data and its PIN. Your backups are not touched.',
  },
};
