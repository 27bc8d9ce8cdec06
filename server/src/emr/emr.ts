import { auditView } from '../audit/views';
import type { Handlers } from '../http/handler';
import type { Log } from '../log';
import type { Settings } from '../settings';
import type { VisitLinks } from '../visits/links';
import type { Visits } from '../visits/visits';
import { Connections } from './connection/connections';
import { practiceFrom } from './connection/practice';
import { signInPages } from './connection/signInPages';
import { SignIns } from './connection/signIns';
import { Smart } from './connection/smart';
import { searchPatients } from './patientSearch';
import { readSchedule } from './schedule';
import { addAddendum, listAddenda } from './sync/addenda';
import { frozenPlan } from './sync/syncRows';
import { Syncs } from './sync/syncs';

interface Dependencies {
  settings: Settings;
  log: Log;
  address: () => string;
  visits: Visits;
}

export const syncLinks: Pick<VisitLinks, 'syncBegun' | 'extras'> = {
  syncBegun: (owner, id) => frozenPlan(owner, id) !== undefined,
  extras: (owner, id) => ({
    emrEntries: frozenPlan(owner, id)?.items ?? [],
    addenda: listAddenda(owner, id),
  }),
};

/** With no EMR in the settings, every account is simply disconnected. */
export function createEmr({ settings, log, address, visits }: Dependencies) {
  const practice = practiceFrom(settings);
  const smart = practice && new Smart(practice, log);
  const connections = new Connections(smart, log);
  const signIns = new SignIns(smart, connections, address);
  const syncs = new Syncs(visits, connections);

  const handlers: Handlers = {
    getEmrConnection: (_request, caller) => connections.describe(caller),
    startEmrSignIn: async ({ body }, caller) => ({
      url: await signIns.start(caller, body.practiceId, body.returnTo),
    }),
    finishEmrSignIn: async ({ body }, caller) => {
      await signIns.finish(caller, body.code);
      return connections.describe(caller);
    },
    disconnectEmr: async (_request, caller) => {
      await connections.disconnect(caller);
      return connections.describe(caller);
    },
    getSchedule: ({ query }, caller) => {
      const emr = connections.client(caller);
      auditView(caller, 'emr-schedule');
      return readSchedule(caller, emr, query);
    },
    searchEmrPatients: ({ query }, caller) => {
      const emr = connections.client(caller);
      auditView(caller, 'emr-patients');
      return searchPatients(emr, query.q);
    },
    previewSync: ({ params, query }, caller) =>
      syncs.preview(caller, params.id, query.emrPatientId),
    syncVisit: ({ params, body }, caller) =>
      syncs.sync(caller, params.id, body),
    addAddendum: async ({ params, body }, caller) => {
      await addAddendum(caller, connections, params.id, body);
      return visits.detail(caller, params.id);
    },
  };

  return { connections, handlers, pages: signInPages(signIns) };
}
