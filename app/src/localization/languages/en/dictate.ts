export const dictate = {
  parts: { label: 'Show', dictations: 'Dictations', phrases: 'Quick phrases' },
  kinds: { quickNote: 'Quick note', letter: 'Letter' },
  text: 'Dictation text',
  placeholder: 'Press the microphone and speak, or type here.',
  commands:
    'Say “period”, “comma”, “new line”, “new paragraph” or “scratch that”.',
  start: 'Start dictating',
  stop: 'Stop dictating',
  transcribing: 'Transcribing…',
  waiting: 'Waiting',
  waitingHint:
    'The audio is safe on this device. Its text follows once you’re back online.',
  failed: 'Couldn’t transcribe',
  failedHint: 'The audio is kept.',
  saved: 'Dictation saved',
  recent: 'Recent',
  search: 'Search dictations',
  more: 'Show older dictations',
  untitled: 'No text yet',
  open: 'Open',
  notSaved: 'Not saved',
  empty: 'No dictations yet',
  emptyHint: 'Quick notes and letters that you dictate are kept here.',
  noMatch: 'No dictations match',
  noMatchHint: 'Search by a patient, or by words of the text.',
  patient: {
    none: 'No patient',
    choose: 'Choose a patient',
    change: 'Change the patient, {{name}}',
    use: 'Use this patient',
  },
  parksVisit: {
    title: 'Park the visit for {{name}}?',
    message:
      'The microphone is recording that visit. You can resume it after you dictate.',
    action: 'Park and dictate',
  },
  remove: {
    title: 'Delete “{{name}}”?',
    message: 'Its text and audio will be removed. This can’t be undone.',
    done: 'Dictation deleted',
  },
} as const;
