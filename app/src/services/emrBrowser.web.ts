import { ChartwrenError, EMR_FINISH_MARK } from '@chartwren/core';
import { t } from 'i18next';
import { useRecorderStore } from '../store/recorderStore';
import type { EmrBrowser } from './emrBrowserType';

// Read before the navigator replaces the address.
const returned = location.hash.split(EMR_FINISH_MARK).slice(1);
if (returned.length) history.replaceState(null, '', location.pathname);

export const emrBrowser: EmrBrowser = {
  returnTo: 'browser',
  signIn(link) {
    if (useRecorderStore.getState().active) {
      throw new ChartwrenError('wrong_state', t('emr.connection.parkFirst'));
    }
    location.assign(link);
    return Promise.resolve(undefined);
  },
  takeReturnedCode: () => returned.pop(),
};
