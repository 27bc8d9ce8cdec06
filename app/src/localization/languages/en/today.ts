export const today = {
  selectedPatient: 'Selected patient',
  noPatient: 'No patient selected',
  identifier: 'Patient identifier',
  identifierExample: 'For example, PT-1234',
  newVisit: 'New visit',
  import: 'Import a recording',
  unfinished: 'Unfinished visits',
  seeAll: 'See all',
  seeAllLabel: 'See all visits',
  firstVisit: {
    title: 'Ready for your first visit',
    message: 'Visits you park or leave in draft will wait for you here.',
  },
  allSigned: {
    title: 'Nothing left to sign',
    message: 'Visits you park or leave in draft will wait for you here.',
  },
  microphone: {
    refused: 'Microphone access is off',
    refusedHint: 'Chartwren needs it to record a visit.',
    openSettings: 'Open settings',
    howTitle: 'Allow the microphone',
    how: '1. Select the icon to the left of this page’s address.\n2. Set Microphone to Allow.\n3. Come back here and try again.',
    missing: 'No microphone found',
    missingHint: 'Connect a microphone or a headset.',
    tryAgain: 'Try again',
  },
  parked: {
    title: 'This patient has a parked visit',
    message: 'Resume it to keep everything in one note.',
    startAnother: 'Start a separate visit',
  },
  consent: {
    script:
      'I’d like to record our conversation so an AI scribe can draft my note. You can ask me to stop at any time. Is that all right?',
    parks: 'The visit with {{name}} will be parked.',
    record: {
      title: 'Ask before you record',
      agreed: 'Everyone present has agreed to be recorded',
      start: 'Start recording',
    },
    import: {
      title: 'Confirm consent',
      agreed: 'Everyone in this recording agreed to be recorded',
      start: 'Import recording',
    },
  },
} as const;
