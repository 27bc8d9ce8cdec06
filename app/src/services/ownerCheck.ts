import * as LocalAuthentication from 'expo-local-authentication';
import { t } from 'i18next';
import { api } from './api';
import { hasCode } from './apiError';
import type { OwnerCheck } from './types';

async function serverAccepts(password: string): Promise<boolean> {
  try {
    await api.call('checkPassword', { body: { password } });
    return true;
  } catch (error) {
    if (hasCode(error, 'wrong_password')) return false;
    throw error;
  }
}

/** The phone's own check. Only a phone with no passcode asks the server. */
export const ownerCheck: OwnerCheck = {
  async method() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.NONE
      ? 'password'
      : 'device';
  },

  learn: () => Promise.resolve(),
  forget: () => Promise.resolve(),

  async passes(password) {
    if (password !== undefined) return serverAccepts(password);
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: t('device.unlockPrompt'),
    });
    return success;
  },
};
