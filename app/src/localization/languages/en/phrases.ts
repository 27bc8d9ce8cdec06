export const phrases = {
  add: 'Add phrase',
  edit: 'Edit phrase',
  save: 'Save phrase',
  saved: 'Phrase saved',
  search: 'Search quick phrases',
  trigger: 'Trigger',
  triggerHint: 'Type it and a space. Or say it on its own, or after “insert”.',
  body: 'Phrase',
  bodyHint:
    'Put *** where you’ll fill something in. {{used, number}} of {{most, number}}',
  empty: 'No quick phrases yet',
  emptyHint: 'Save text that you use often, and insert it with a word or two.',
  noMatch: 'No phrases match',
  noMatchHint: 'Search by a trigger, or by words of the phrase.',
  refused: '“{{trigger}}” wasn’t saved',
  inserted: 'Inserted “{{trigger}}”',
  undo: 'Undo inserting “{{trigger}}”',
  blanks_one: '{{count}} blank to fill in',
  blanks_other: '{{count}} blanks to fill in',
  nextBlank: 'Next blank',
  fillIn: 'Fill in',
  finalise: {
    message: 'The note still holds *** in: {{sections}}.',
    anyway: 'Finalise anyway',
  },
  remove: {
    title: 'Delete “{{trigger}}”?',
    message:
      'The phrase will be removed. Dictations and notes that already use it won’t change.',
    done: 'Phrase deleted',
  },
} as const;
