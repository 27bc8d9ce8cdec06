import { setOnline } from '../store/connectionStore';
import { useServerStore } from '../store/serverStore';
import type { ApiClient } from './apiClient';
import { HttpClient } from './httpClient';

export const api: ApiClient = new HttpClient({
  address: () => useServerStore.getState().address,
  reached: setOnline,
});
