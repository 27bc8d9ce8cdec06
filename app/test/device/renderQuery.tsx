import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../../src/queries/queryClient';
import { pass } from './phone';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

/** Does something, then lets a second pass on the fake clock. */
export async function settle(action = () => {}) {
  let result;
  await act(async () => void (result = await action()));
  await act(() => pass(0.7));
  await act(() => pass(0.3));
  return result;
}

export async function renderQuery(hook) {
  const view = renderHook(hook, { wrapper });
  await settle();
  return view;
}
