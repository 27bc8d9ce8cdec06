import {
  ChartwrenError,
  dictationMatches,
  emptyDictation,
  requireFreshEdit,
  SOAP_TEMPLATE,
  type Dictation,
  type QuickPhrase,
  type NoteTemplate,
  type VisitDocument,
} from '@chartwren/core';
import { OK, type Handlers, type Records } from './records';

/** What each take is heard to say. */
export const DICTATED = 'Phoned with the results.';

/** How long a call that waits for more text is held open. */
const HOLD_MS = 1_000;

function found<T>(record: T | undefined): T {
  if (record) return record;
  throw new ChartwrenError('not_found', 'There is no such record');
}

function templateHandlers(records: Records): Handlers {
  const all = new Map<string, NoteTemplate>([
    [records.user.defaultTemplateId, SOAP_TEMPLATE],
  ]);
  const template = (id: string) => ({
    ...found(all.get(id)),
    id,
    isDefault: id === records.user.defaultTemplateId,
  });
  return {
    listTemplates: () => ({ templates: [...all.keys()].map(template) }),
    saveTemplate({ params: { id }, body }) {
      all.set(id, body);
      if (body.isDefault)
        records.user = { ...records.user, defaultTemplateId: id };
      return template(id);
    },
    deleteTemplate({ params }) {
      all.delete(params.id);
      return OK;
    },
  };
}

function phraseHandlers(): Handlers {
  const all = new Map<string, QuickPhrase>();
  return {
    listPhrases: () => ({ phrases: [...all.values()] }),
    savePhrase({ params: { id }, body }) {
      all.set(id, { id, ...body });
      return { id, ...body };
    },
    deletePhrase({ params }) {
      all.delete(params.id);
      return OK;
    },
  };
}

function dictationHandlers(records: Records): Handlers {
  const all = records.dictations;
  const withTake = (takeId: string) =>
    found(
      [...all.values()].find(({ takes }) =>
        takes.some(({ id }) => id === takeId),
      ),
    );
  function keep(dictation: Dictation): Dictation {
    const revision = Math.max(dictation.revision + 1, Date.now());
    all.set(dictation.id, { ...dictation, revision });
    return found(all.get(dictation.id));
  }
  return {
    listDictations: ({ query }) => ({
      dictations: [...all.values()]
        .filter((each) => dictationMatches(each, query.q))
        .reverse(),
      nextCursor: null,
    }),
    async getDictation({ params, query }) {
      if (query.wait) await new Promise((done) => setTimeout(done, HOLD_MS));
      return found(all.get(params.id));
    },
    saveDictation({ params: { id }, body }) {
      const chosen = emptyDictation(id, body);
      const { version, revision, takes } = all.get(id) ?? chosen;
      requireFreshEdit(body, version);
      return keep({
        ...chosen,
        revision,
        takes,
        text: body.text,
        version: body.version,
      });
    },
    deleteDictation({ params }) {
      all.delete(params.id);
      return OK;
    },
    recordDictationExport: () => OK,
    discardTake: () => OK,
    openTake({ params: { id }, body }) {
      const dictation =
        all.get(body.dictationId) ?? emptyDictation(body.dictationId, body);
      if (dictation.takes.some((take) => take.id === id)) return dictation;
      const take = { id, state: 'open', errorMessage: null } as const;
      return keep({ ...dictation, takes: [...dictation.takes, take] });
    },
    uploadDictationAudio({ params, query, body }) {
      withTake(params.id);
      records.addAudio(params.id, { ...query, bytes: body });
      return OK;
    },
    transcribeDictation({ body: { takeId, segments = [], lost = [] } }) {
      const dictation = withTake(takeId);
      const missing = records.missingAudio(takeId, segments, lost);
      if (missing.length > 0) return { ...dictation, missing };
      const takes = dictation.takes.map((take) =>
        take.id === takeId ? { ...take, state: 'heard' as const } : take,
      );
      const text = `${dictation.text} ${DICTATED}`.trim();
      return { ...keep({ ...dictation, takes, text }), missing };
    },
  };
}

function documentHandlers(records: Records): Handlers {
  const all = new Map<string, VisitDocument[]>();
  function keep(id: string, document: VisitDocument): VisitDocument {
    const others =
      all.get(id)?.filter(({ kind }) => kind !== document.kind) ?? [];
    all.set(id, [...others, document]);
    return document;
  }
  return {
    listDocuments: ({ params }) => ({
      documents: all.get(params.id) ?? [],
      todos: [],
    }),
    writeDocument({ params: { id, kind }, body }) {
      const { assessmentPlan: text, revision: noteRevision } = found(
        records.requireVisit(id).note ?? undefined,
      );
      return keep(id, {
        ...body,
        kind,
        text,
        noteRevision,
        version: 'written',
        edited: false,
      });
    },
    editDocument({ params: { id, kind }, body }) {
      const stored = found(all.get(id)?.find((each) => each.kind === kind));
      requireFreshEdit(body, stored.version);
      return keep(id, { ...stored, ...body, edited: true });
    },
  };
}

const byClinician = new WeakMap<Records, Handlers>();

/** One clinician's templates, phrases, dictations and documents. */
export function writingHandlers(records: Records): Handlers {
  const handlers = byClinician.get(records) ?? {
    ...templateHandlers(records),
    ...phraseHandlers(),
    ...dictationHandlers(records),
    ...documentHandlers(records),
  };
  byClinician.set(records, handlers);
  return handlers;
}
