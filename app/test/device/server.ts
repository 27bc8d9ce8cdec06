import { MemoryApi } from '@chartwren/dev/memoryApi/memoryApi';
import { sampleDraft } from '@chartwren/dev/memoryApi/sampleDraft';
import { setOnline } from '../../src/store/connectionStore';

/** What the app talks to in every test. It is emptied between tests. */
export const server = new MemoryApi();

/** Reports the link as the HTTP client does. */
export const api = {
  async call(name, input, options) {
    try {
      const reply = await server.call(name, input, options);
      setOnline(true);
      return reply;
    } catch (error) {
      setOnline(error.status !== 0);
      throw error;
    }
  },
};

export function setLink(online) {
  server.offline = !online;
  setOnline(online);
}

/** Puts a finished visit on the server, with the sample note. */
export function addDraft(fields = {}) {
  return server.records.addVisit({ ...sampleDraft(), ...fields });
}
