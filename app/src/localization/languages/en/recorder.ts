export const recorder = {
  park: 'Park',
  pause: 'Pause',
  resume: 'Resume',
  finish: 'Finish',
  savedForLater: 'Visit saved for later',
  assurance: 'Consent noted · Audio saved on this device',
  tooShort:
    'A note needs {{seconds, number}} seconds of speech. The audio is kept, so you can add to it.',
  elsewhere: 'Its audio is kept there, so use that device to carry on.',
  phase: {
    capturing: 'Recording',
    paused: 'Paused',
    call: 'Paused for a call',
  },
  strip: {
    label: 'Microphone in use',
    live: 'Recording {{name}}',
    paused: 'Paused: {{name}}',
    dictation: 'a dictation',
  },
  live: {
    title: 'Live transcript',
    mayChange: 'May change',
    listening: 'Listening…',
    nothing: 'Nothing transcribed yet',
    behind: 'Still recording. The transcript will catch up.',
    earlier: 'Show earlier lines',
    newest: 'Newest',
  },
  warnings: {
    deadMicrophone: {
      title: 'We can’t hear anything',
      message:
        'Check that the microphone isn’t covered or muted, or switched to a headset. Still recording.',
    },
    inputChanged: {
      title: 'The microphone changed',
      message: 'The built-in microphone has taken over. Still recording.',
    },
    lowDisk: {
      title: 'This device is nearly full',
      message:
        'Less than {{megabytes, number}} MB is left. Free some space soon.',
    },
    nearLimit: {
      title: 'This recording is near its limit',
      message:
        'It stops by itself within {{minutes, number}} minutes. The audio is kept.',
    },
  },
  halts: {
    storage: {
      title: 'Recording stopped: this device is full',
      visit: 'What was recorded is kept. Free some space, then resume.',
      dictation: 'What you said is kept. Free some space, then dictate again.',
    },
    limit: {
      title: 'Recording stopped at its limit',
      visit:
        'A visit can last {{hours, number}} hours. All of the audio is kept, and Finish writes the note.',
      dictation:
        'You can dictate for {{dictationMinutes, number}} minutes at a time. What you said is kept.',
    },
    microphone: {
      title: 'Recording stopped: the microphone is gone',
      visit: 'What was recorded is kept. Check the microphone, then resume.',
      dictation:
        'What you said is kept. Check the microphone, then dictate again.',
    },
    deleted: {
      title: 'Recording stopped',
      visit: 'The visit was deleted on another device.',
      dictation: 'The dictation was deleted on another device.',
    },
  },
  recovery: {
    title: 'Your recording is saved',
    message:
      'Chartwren closed during this visit. Continue to add to the same recording.',
    saved: 'saved',
    continue: 'Continue',
    discardTitle: 'Discard the visit with {{name}}?',
    discardMessage:
      'The visit and its {{length}} of audio are removed for good.',
  },
} as const;
