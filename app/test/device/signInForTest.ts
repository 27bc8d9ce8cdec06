import { SAMPLE_LOGIN } from '@chartwren/dev/memoryApi/accountHandlers';
import { restoreSignIn, signIn } from '../../src/store/signInStore';

export { SAMPLE_LOGIN };
export { microphone } from './microphone';
export { addDraft, server, setLink } from './server';

export async function signInForTest(login = SAMPLE_LOGIN) {
  await restoreSignIn();
  await signIn(login);
}
