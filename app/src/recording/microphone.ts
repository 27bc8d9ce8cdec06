import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Microphone, MicrophoneAccess } from './types';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

const ACCESS: Record<PermissionStatus, MicrophoneAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'unasked',
  blocked: 'refused',
  unavailable: 'missing',
};

let refused = false;

export const microphone: Microphone = {
  async check() {
    // Android tells of a refusal only in answer to a request.
    const access = ACCESS[await check(PERMISSION)];
    return access === 'unasked' && refused ? 'refused' : access;
  },

  async request() {
    const access = ACCESS[await request(PERMISSION)];
    refused = access === 'unasked' || access === 'refused';
    // Without it recording still works, but its notification is hidden.
    if (access === 'granted' && Platform.OS === 'android') {
      await requestNotifications();
    }
    return refused ? 'refused' : access;
  },
};
