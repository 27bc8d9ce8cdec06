import { afterAll, expect, it } from 'vitest';
import { startTestServer, type TestUser } from '../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.stop());

async function save(
  user: TestUser,
  id: string,
  trigger: string,
  body = 'Text',
) {
  return (
    await user.send('savePhrase', { params: { id }, body: { trigger, body } })
  ).status;
}

it("keeps each clinician's triggers unique, whatever their case and spacing", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  expect(await save(user, 'a', 'sign off')).toBe(200);
  expect(await save(user, 'b', ' Sign  OFF ')).toBe(409);
  expect(await save(user, 'a', 'Sign off', ' Edited\n')).toBe(200);
  expect(await save(other, 'b', 'sign off')).toBe(200);
  expect(
    (await other.send('deletePhrase', { params: { id: 'a' } })).status,
  ).toBe(404);
  expect(await user.call('listPhrases', {})).toEqual({
    phrases: [{ id: 'a', trigger: 'Sign off', body: ' Edited\n' }],
  });

  await user.call('deletePhrase', { params: { id: 'a' } });
  expect(await save(user, 'b', 'sign off')).toBe(200);
});

it('holds triggers to 2 to 30 characters, and phrases to 2,000', async () => {
  const user = await server.signUp();
  expect(await save(user, 'a', 'x'.repeat(30), 'y'.repeat(2000))).toBe(200);
  expect(await save(user, 'a', 'x')).toBe(422);
  expect(await save(user, 'a', 'x'.repeat(31))).toBe(422);
  expect(await save(user, 'a', 'xx', 'y'.repeat(2001))).toBe(422);
});
