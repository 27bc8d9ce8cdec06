import { SOAP_TEMPLATE } from '@chartwren/core';
import { afterAll, expect, it } from 'vitest';
import {
  SAMPLE_VISIT,
  scriptedAudio,
  scriptedModels,
  scriptedWriter,
  startTestServer,
} from '../../../test/support/server';

let writerFails = false;
const server = await startTestServer({
  models: scriptedModels({
    ...scriptedWriter,
    write: (stretch) =>
      writerFails
        ? Promise.reject(new Error('Down'))
        : scriptedWriter.write(stretch),
  }),
});
afterAll(() => server.stop());

const params = { id: 'mine' };
const body = {
  name: 'Mine',
  isDefault: true,
  sections: [
    { key: 'rest', title: 'Hx', instruction: '', order: 7 },
    {
      key: 'agreed',
      title: 'What we agreed',
      instruction: 'Bullets.',
      order: 1,
    },
    {
      key: 'alerts',
      title: 'Watch out',
      instruction: 'Only allergies, as a list.',
      order: 2,
    },
  ],
};

it('starts each clinician on SOAP, which cannot be deleted while it is the default', async () => {
  const user = await server.signUp();
  const { templates } = await user.call('listTemplates', {});
  expect(templates).toMatchObject([{ ...SOAP_TEMPLATE, isDefault: true }]);
  const soap = { params: { id: templates[0]!.id } };
  expect((await user.send('deleteTemplate', soap)).status).toBe(409);

  await user.call('saveTemplate', { params, body });
  await user.call('deleteTemplate', soap);
  await user.call('saveTemplate', {
    params,
    body: { ...body, isDefault: false },
  });
  expect((await user.call('listTemplates', {})).templates).toMatchObject([
    { id: 'mine', isDefault: true },
  ]);
  expect((await user.call('getAccount', {})).defaultTemplateId).toBe('mine');
});

it("follows the default's titles, order and instructions at first, on Retry and on Regenerate", async () => {
  const user = await server.signUp();
  await user.call('saveTemplate', { params, body });
  const sections = [
    {
      title: 'What we agreed',
      body: expect.stringMatching(/^• .*benzonatate 100 mg/s),
    },
    { title: 'Watch out', body: '• Allergic to penicillin.' },
    { title: 'Hx', body: expect.not.stringContaining('penicillin') },
  ];
  const { note } = await user.draft();
  expect(note).toMatchObject({ sections });
  expect(note!.omissions.map(({ fact }) => fact.text)).toContain(
    'Lungs are clear.',
  );

  writerFails = true;
  const audio = scriptedAudio(SAMPLE_VISIT);
  const { id } = await user.startVisit();
  await user.upload(id, audio);
  expect((await user.finish(id, audio)).status).toBe('failed');
  writerFails = false;
  expect((await user.finish(id, audio)).note).toMatchObject({ sections });

  await user.call('regenerateNote', { params: { id }, body: {} });
  expect((await user.settled(id)).note).toMatchObject({ sections });
});

it.each([0, 21])('refuses a template of %i sections', async (length) => {
  const user = await server.signUp();
  const sections = Array.from({ length }, (_, order) => ({
    key: `k${order}`,
    title: 'Plan',
    instruction: '',
    order,
  }));
  const reply = await user.send('saveTemplate', {
    params,
    body: { name: 'Odd', sections },
  });
  expect(reply).toMatchObject({
    status: 422,
    body: { error: { message: expect.stringContaining('1 to 20') } },
  });
});

it("hides one clinician's templates from another", async () => {
  await (await server.signUp()).call('saveTemplate', { params, body });
  const other = await server.signUp();
  expect((await other.send('deleteTemplate', { params })).status).toBe(404);
  expect(
    (await other.draft(SAMPLE_VISIT, { templateId: 'mine' })).note!.template
      .name,
  ).toBe('SOAP');
});
