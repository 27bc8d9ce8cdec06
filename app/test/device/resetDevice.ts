import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../../src/queries/queryClient';
import { saveSectionDrafts } from '../../src/queries/sectionDraft';
import { closeWorkspace } from '../../src/services/openWorkspace';
import { useConnectionStore } from '../../src/store/connectionStore';
import { useLockStore } from '../../src/store/lockStore';
import { useMicrophoneStore } from '../../src/store/microphoneStore';
import { usePreferenceStore } from '../../src/store/preferenceStore';
import { useServerStore } from '../../src/store/serverStore';
import { useSignInStore } from '../../src/store/signInState';
import { disk } from './disk';
import { microphone } from './microphone';
import { server } from './server';

const STORES = [
  useConnectionStore,
  useLockStore,
  useMicrophoneStore,
  usePreferenceStore,
  useServerStore,
  useSignInStore,
];

export async function resetDevice() {
  await saveSectionDrafts();
  await closeWorkspace();
  queryClient.clear();
  for (const store of STORES) store.setState(store.getInitialState());
  for (const fake of [disk, microphone, server]) fake.reset();
  await AsyncStorage.clear();
  jest.clearAllMocks();
}
