import {
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from './routes';

/** Gives a browser its Back button and Reload. `/app` keeps clear of the API. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ResetPassword: 'reset',
      Tabs: {
        screens: {
          Today: 'today',
          Visits: 'visits',
          Dictate: 'dictate',
          Settings: 'settings',
        },
      },
      NoteReview: 'notes/:visitId',
      Templates: 'templates',
      Account: 'account',
      TwoStep: 'two-step',
      Devices: 'devices',
      AccessLog: 'access-log',
    },
  },
  // Every other param would be written to the query, and so to the browser's
  // history. A param may name a patient.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/\?.*/s, ''),
};
