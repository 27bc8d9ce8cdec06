export const documents = {
  title: 'Documents',
  caption: 'From the note as edited',
  kinds: {
    instructions: 'Patient instructions',
    referral: 'Referral letter',
    absence: 'Work or school note',
  },
  hints: {
    instructions: 'Medicines, tests and when to return, in plain words',
    referral: 'History, findings and plan for a colleague',
    absence: 'Attendance and limits, with no diagnosis',
  },
  written: 'Written',
  outdated: 'Note changed',
  writing: 'Writing…',
  fromNote: 'Written from your note',
  fromNoteHint: 'Read it through before you share it.',
  outdatedTitle: 'The note has changed since this was written',
  outdatedHint: 'Regenerate it, or check it against the note.',
  leftOut_one: '{{count}} marked sentence is left out',
  leftOut_other: '{{count}} marked sentences are left out',
  leftOutHint: 'Check the note, then regenerate this document.',
  failed: 'Couldn’t write this document',
  regenerate: 'Regenerate',
  overwrite: {
    title: 'Replace your edits?',
    message:
      'The document will be written again from the note. What you changed here will be lost.',
  },
  patient: 'Patient: {{name}}',
  visitDate: 'Visit: {{date}}',
  letter: {
    recipient: 'Recipient',
    reason: 'Reason for referral',
    hint: 'Leave it empty to take it from the note.',
    write: 'Write letter',
  },
  conflict: {
    theirs: 'Your text is below. The saved text reads:',
    keepMine: 'Keep mine',
    keepTheirs: 'Keep the saved text',
  },
  todo: {
    title: 'To do',
    count: '{{done, number}} of {{all, number}} done',
    empty: 'No orders, referrals or prescriptions in this note',
    kinds: {
      prescription: 'Prescription',
      order: 'Order',
      referral: 'Referral',
    },
  },
} as const;
