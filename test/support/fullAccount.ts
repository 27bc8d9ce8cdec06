import { SOAP_TEMPLATE } from '@chartwren/core';
import dayjs from 'dayjs';
import type { ApiClient } from './apiClient';
import { COUGH_VISIT, QUENNELL } from './emr';
import { scriptedAudio } from './scriptedModels';
import { chunkOf, type TestUser } from './testUser';

async function addWriting(user: TestUser) {
  await user.call('saveTemplate', {
    params: { id: 'follow-up' },
    body: { name: 'Follow-up', sections: SOAP_TEMPLATE.sections },
  });
  await user.call(
    'savePhrase',
    {
      params: { id: 'lungs' },
      body: { trigger: '.lungs', body: 'Lungs are clear.' },
    },
    { 'Idempotency-Key': 'lungs' },
  );
  const params = { id: 'take' };
  await user.call('openTake', {
    params,
    body: {
      dictationId: 'call',
      position: 0,
      kind: 'quickNote',
      patient: null,
      createdAt: dayjs().format(),
    },
  });
  const chunk = chunkOf(scriptedAudio('doctor: Called with the results.', 2));
  await user.call('uploadDictationAudio', { params, ...chunk });
  await user.call('transcribeDictation', { body: { takeId: params.id } });
}

async function addSyncedVisit(user: TestUser) {
  await user.call('getSchedule', {
    query: { date: dayjs().format('YYYY-MM-DD') },
  });
  await user.call('buildBrief', { body: QUENNELL });
  const { id } = await user.finalise(await user.draft(COUGH_VISIT, QUENNELL));
  const params = { id };
  await user.call('writeDocument', { params: { id, kind: 'instructions' } });
  const { todos } = await user.call('listDocuments', { params });
  await user.call('tickTodo', {
    params: { id, todoId: todos[0]!.id },
    body: { done: true },
  });
  await user.call('syncVisit', { params, body: {} });
  await user.call('addAddendum', {
    params,
    body: { id: 'result', text: 'Uric acid was 8.1.' },
  });
}

/** Gives a clinician who is connected to the EMR a record of every kind. */
export async function fillAccount(user: TestUser) {
  await addWriting(user);
  await addSyncedVisit(user);
  const { patientKey } = await user.finalise(await user.draft());
  await user.call('buildBrief', { body: { patientKey } });
  const draft = await user.draft();
  await user.call('regenerateNote', { params: draft });
  await user.settled(draft.id);
  await user.call('deleteVisit', { params: await user.startVisit() });
}

/** All that such an account holds, which fits on the first page of each list. */
export async function readAccount(user: ApiClient) {
  return {
    account: await user.call('getAccount'),
    ...(await user.call('listTemplates')),
    ...(await user.call('listPhrases')),
    visits: (await user.call('exportVisits')).visits,
    dictations: (await user.call('exportDictations')).dictations,
    briefs: (await user.call('exportBriefs')).briefs,
  };
}
