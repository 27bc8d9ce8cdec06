export const settings = {
  signedInAs: 'Signed in as {{name}}',
  preferences: 'Preferences',
  privacy: 'Privacy',
  templates: 'Templates',
  clearAudio: 'Clear audio after Finalise',
  clearAudioHint: 'If off, this device keeps it until the visit is deleted.',
  account: { title: 'Account', created: 'Account created' },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  lock: {
    title: 'App lock',
    hint: 'When left idle. A recording carries on.',
    after_one: 'After {{count}} minute',
    after_other: 'After {{count}} minutes',
    now: 'Lock now',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this device?',
    message: 'Notes are cleared from this device. They stay on the server.',
    parks: 'The recording will be parked.',
    unsent:
      'Some audio or edits haven’t reached the server. They stay encrypted on this device, and are sent only when you sign in here again.',
  },
  devices: {
    title: 'Devices',
    caption: 'Signed in to your account',
    current: 'This device',
    lastSeen: 'Last used: {{when}}',
    hint: 'Sign out any device that is lost or that you don’t recognise.',
    revoke: 'Sign out {{name}}',
    confirm: 'Sign out {{name}}?',
    confirmMessage:
      'It loses access at once. Audio that it hasn’t sent waits there, encrypted, until you sign in on it again.',
    revoked: 'Device signed out',
  },
  log: {
    title: 'Access log',
    caption: 'Activity on your account',
    none: 'No activity yet',
    actions: {
      'sign-in': 'Signed in',
      view: 'Opened',
      edit: 'Edited',
      finalise: 'Finalised note',
      export: 'Copied or exported',
      sync: 'Synced to EMR',
      delete: 'Deleted',
      consent: 'Noted consent',
    },
  },
  export: {
    title: 'Your records',
    message:
      'One file with all your visits, notes, documents, dictations, templates and phrases. It holds patient data and is not encrypted, so keep it somewhere safe.',
    action: 'Export my records',
  },
  delete: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    message:
      'Your visits, notes, dictations, templates and phrases are removed, and every device is signed out. Notes in the EMR and the practice’s audit log stay.',
    confirm: 'Delete the account of {{email}}?',
    confirmMessage: 'All of its records are removed for good.',
  },
} as const;
