import type { Microphone, MicrophoneAccess } from './types';

let answer: MicrophoneAccess = 'unasked';

export const microphone: Microphone = {
  async check() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state === 'denied') return 'refused';
    return state === 'granted' && answer !== 'missing' ? 'granted' : answer;
  },

  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      answer = 'granted';
    } catch (error) {
      const refused =
        error instanceof Error && error.name === 'NotAllowedError';
      answer = refused ? 'refused' : 'missing';
    }
    return answer;
  },
};
