import { EMR_FINISH_MARK, EMR_PHONE_RETURN } from '@chartwren/core';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { EmrBrowser } from './emrBrowserType';

export const emrBrowser: EmrBrowser = {
  returnTo: 'phone',
  async signIn(link) {
    const result = await openAuthSessionAsync(link, EMR_PHONE_RETURN, {
      preferEphemeralSession: true,
    });
    if (result.type !== 'success') return undefined;
    return result.url.split(EMR_FINISH_MARK)[1];
  },
  takeReturnedCode: () => undefined,
};
