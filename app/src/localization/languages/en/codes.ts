export const codes = {
  title: 'Codes',
  caption: 'Only accepted codes are sent',
  empty: 'No codes suggested',
  kinds: {
    diagnosis: 'Diagnoses',
    procedure: 'Visit and procedures',
    medication: 'Medications',
  },
  states: {
    suggested: 'Suggested',
    accepted: 'Accepted',
    rejected: 'Rejected',
  },
  added: 'Added by you',
  accept: 'Accept code {{code}}',
  reject: 'Reject code {{code}}',
  sources: '{{code}}, {{label}}, {{state}}. Show sources',
  answer: '{{question}} {{answer}}, {{code}}',
  notSaved: 'Your choice was not saved',
  limited:
    'This server has only the starter tables for {{systems}}, so rarer codes are missing.',
  outOfDate: 'No ICD-10-CM edition covers this visit',
  outOfDateHint:
    'These codes were checked against {{edition}}. Ask your operator to import the edition for this date.',
  search: {
    open: 'Add a code',
    offline: 'Searching for a code needs a connection.',
    system: 'Kind of code',
    field: 'Search by name or code',
    kinds: {
      diagnosis: 'Diagnosis',
      procedure: 'Procedure',
      medication: 'Medication',
    },
    add: 'Add {{code}}, {{label}}',
    done: '{{code}} added',
    none: 'No codes match',
    noneHint: 'Try fewer or other words, or the code itself.',
    found_one: '{{count}} code found',
    found_other: '{{count}} codes found',
    credits: {
      diagnosis: 'ICD-10-CM {{edition}}. Only billable codes are listed.',
      procedure:
        'CPT belongs to the American Medical Association. Using its codes may need a licence.',
      medication:
        'RxNorm release {{edition}}. This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.',
    },
  },
} as const;

export const insights = {
  title: 'Insights',
  caption: 'For your review',
  empty: 'Nothing flagged',
  emptyHint: 'Only common risks are checked. This is not an all-clear.',
  severities: { caution: 'Caution', info: 'Info' },
  states: {
    open: 'Open',
    acknowledged: 'Acknowledged',
    dismissed: 'Dismissed',
  },
  acknowledge: 'Acknowledge',
  dismiss: 'Dismiss',
  reopen: 'Undo',
  sources: 'Sources',
  about: '{{action}}: {{text}}',
} as const;
