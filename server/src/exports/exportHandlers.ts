import { toTranscript } from '@chartwren/core';
import { z } from 'zod';
import { briefsAfter } from '../briefs/briefRows';
import { documentsAndTodos } from '../documents/documentHandlers';
import { pageOfDictations } from '../dictations/dictationRows';
import type { Caller, Handlers } from '../http/handler';
import { readCursor, toPage } from '../http/pages';
import { readUtterances } from '../recordings/utterances';
import { readVersions } from '../visits/noteRows';
import { listVisits } from '../visits/visitList';
import type { Visits } from '../visits/visits';

const PAGE = 20;

function auditExport(caller: Caller, records: { id: string }[]): void {
  caller.transaction(() => {
    for (const { id } of records) caller.audit('export', id);
  });
}

export function exportHandlers(visits: Visits): Handlers {
  function wholeVisit(caller: Caller, id: string) {
    const visit = visits.detail(caller, id);
    return {
      ...visit,
      // A visit with no note yet may still have words.
      transcript: visit.transcript ?? toTranscript(readUtterances(caller, id)),
      versions: readVersions(caller, id),
      ...documentsAndTodos(caller, visit),
    };
  }

  return {
    exportVisits: async ({ query: { cursor } }, caller) => {
      const page = await listVisits(caller, visits.search, {
        cursor,
        order: 'oldest',
        limit: PAGE,
      });
      auditExport(caller, page.visits);
      return {
        visits: page.visits.map(({ id }) => wholeVisit(caller, id)),
        nextCursor: page.nextCursor,
      };
    },

    exportDictations: async ({ query }, caller) => {
      const page = await pageOfDictations(caller, '', query.cursor);
      auditExport(caller, page.dictations);
      return page;
    },

    exportBriefs: ({ query }, caller) => {
      const after = readCursor(z.string(), query.cursor) ?? '';
      const rows = briefsAfter(caller, after, PAGE + 1).map(
        ({ brief, patientLabel }) => ({ ...brief, patientLabel }),
      );
      const { items: briefs, nextCursor } = toPage(rows, PAGE, ({ id }) => id);
      auditExport(caller, briefs);
      return { briefs, nextCursor };
    },
  };
}
