import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.stop());

async function written() {
  const user = await server.signUp();
  const visit = await user.draft();
  const params = { id: visit.id, kind: 'instructions' } as const;
  return {
    user,
    visit,
    params,
    document: await user.call('writeDocument', { params, body: {} }),
  };
}

it('keeps an edit of a document, and refuses a stale one', async () => {
  const { user, params, document } = await written();
  expect(document.text).toContain('Start benzonatate 100 mg 3 times a day.');
  const edit = (text: string) =>
    user.send('editDocument', {
      params,
      body: { text, version: text, basedOn: document.version },
    });
  expect((await edit('first')).status).toBe(200);
  expect((await edit('first')).status).toBe(200);
  expect((await edit('second')).status).toBe(409);
  expect(
    (await user.call('listDocuments', { params })).documents,
  ).toMatchObject([{ text: 'first', edited: true }]);
});

it('keeps a tick through Regenerate, but not through a change of dose', async () => {
  const { user, params } = await written();
  const todos = async () =>
    (await user.call('listDocuments', { params })).todos;
  await user.call('tickTodo', {
    params: { ...params, todoId: (await todos())[0]!.id },
    body: { done: true },
  });
  await user.call('regenerateNote', { params, body: {} });
  const { key, revision, body } = (await user.settled(params.id)).note!
    .sections[2]!;
  expect(await todos()).toMatchObject([{ kind: 'prescription', done: true }]);

  await user.call('changeNote', {
    params,
    body: {
      type: 'editSection',
      sectionKey: key,
      baseRevision: revision,
      body: body.replace('100', '200'),
    },
  });
  expect(await todos()).toMatchObject([
    { text: expect.stringContaining('200 mg'), done: false },
  ]);
});

it("gives documents only for the clinician's own visit, while it has a note", async () => {
  const { user, params } = await written();
  const other = await server.signUp();
  expect((await other.send('listDocuments', { params })).status).toBe(404);
  const { id } = await user.startVisit();
  expect(
    (await user.send('writeDocument', { params: { ...params, id }, body: {} }))
      .status,
  ).toBe(409);

  await user.call('deleteVisit', { params });
  expect((await user.send('writeDocument', { params, body: {} })).status).toBe(
    410,
  );
  expect(
    server.services.owners
      .of(user.id)
      .all('SELECT 1 FROM documents WHERE user_id = @user'),
  ).toEqual([]);
});
