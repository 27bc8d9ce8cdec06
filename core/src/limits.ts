const MB = 1024 * 1024;

/** Every limit that a refusal names. App and server read the same figures. */
export const LIMITS = {
  recordingSeconds: 6 * 60 * 60,
  recordingBytes: 250 * MB,
  recordingWarningSeconds: 10 * 60,
  dictationSeconds: 30 * 60,
  /** How often a dictation's audio is sent, for text to follow each pause. */
  dictationSendMs: 200,
  minSpeechSeconds: 10,
  chunkSeconds: 30,
  chunkBytes: 8 * MB,
  jsonBytes: 2 * MB,
  lowDiskBytes: 200 * MB,
  visitsPerUser: 100_000,
  identifier: { min: 1, max: 64 },
  templateSections: { min: 1, max: 20 },
  titleCharacters: 100,
  instructionCharacters: 2_000,
  trigger: { min: 2, max: 30 },
  phraseCharacters: 2_000,
  textCharacters: 50_000,
  password: { min: 12, max: 128 },
  failedSignIns: { tries: 10, minutes: 15 },
  emailCode: { tries: 5, minutes: 15 },
  recoveryCodes: 10,
  insights: 5,
  checklistItems: 10,
  briefWords: 150,
  requestSeconds: 30,
  idleLockMinutes: 5,
} as const;
