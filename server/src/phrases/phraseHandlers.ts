import { OK, type Handlers } from '../http/handler';
import { missingRecord } from '../storage/deletions';
import { deletePhrase, listPhrases, savePhrase } from './phraseRows';

export const phraseHandlers: Handlers = {
  listPhrases: (_request, caller) => ({ phrases: listPhrases(caller) }),

  savePhrase({ params, body }, caller) {
    const phrase = { ...params, ...body };
    savePhrase(caller, phrase);
    return phrase;
  },

  deletePhrase({ params: { id } }, caller) {
    if (!deletePhrase(caller, id)) throw missingRecord(caller, id, 'phrase');
    return OK;
  },
};
