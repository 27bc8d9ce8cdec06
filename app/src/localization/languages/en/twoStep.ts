export const twoStep = {
  title: 'Two-step sign-in',
  on: 'On',
  off: 'Off',
  ask: 'Enter the code from your authenticator app, or one of your recovery codes.',
  code: 'Authenticator code',
  codeHint: 'Lost your phone? Enter one of your recovery codes.',
  begin: {
    title: 'Protect your account',
    message:
      'Signing in will need a code from an authenticator app as well as your password, so a stolen password alone opens nothing.',
    action: 'Set up',
  },
  scan: {
    title: 'Add Chartwren to your authenticator',
    message: 'Scan this with the authenticator app, or type the key into it.',
    picture: 'QR code for your authenticator app',
    copy: 'Copy key',
    hint: 'The 6 digits that the app now shows.',
    action: 'Turn on',
  },
  recovery: {
    title: 'Save your recovery codes',
    message:
      'Each one signs you in once if you lose your phone. Keep them somewhere else: they won’t be shown again.',
    save: 'Save file',
    done: 'I’ve saved them',
  },
  manage: {
    title: 'Two-step sign-in is on',
    left_one: '{{count}} recovery code left',
    left_other: '{{count}} recovery codes left',
    renew: 'Get new recovery codes',
    renewMessage: 'Your current recovery codes will stop working.',
    remove: 'Turn off',
    removeMessage: 'Your password alone will be enough to sign in.',
    removed: 'Two-step sign-in is off',
  },
} as const;
