export const device = {
  offline: "Can't reach the server. Check your connection.",
  timeout: 'The server took more than 30 seconds to answer.',
  badReply:
    'Something other than a Chartwren server answered (HTTP {{status}}). Check your connection and the server address.',
  signInAgain: 'Sign in again to continue.',
  serverAddressRule: "Enter your practice's server, such as scribe.example.org",
  serverAddressInsecure: 'The server address must start with https://',
  earlierChangeRefused:
    'This was held back, because an earlier change to the visit was not saved.',
  copyRefused: "Couldn't copy. Allow this page to use the clipboard.",
  microphoneUnavailable:
    "Couldn't start the microphone. Check that it is connected and allowed, and that no call is using it.",
  atLimit:
    'This recording has reached its limit. Finish it, and start another.',
  recordingInOtherTab: 'This recording is open in another tab.',
  storageFull: 'This device is out of storage. Free some space and try again.',
  emptyFile: 'That file is empty.',
  fileTooLarge:
    'A file is limited to {{size, number}} MB. Save it as MP3 or M4A, which are smaller.',
  unlockPrompt: 'Unlock Chartwren',
  browserName: 'Browser on {{system}}',
  notificationTitle: 'Chartwren is recording',
  notificationText: 'Tap to return to the app.',
};
