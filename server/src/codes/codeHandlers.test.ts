import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/server';

let server;
let user;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.signUp();
});
afterAll(() => server.stop());

const decide = ({ id }, body, as = user) =>
  as.call('decideSuggestion', { params: { id }, body });
const adding = (code) => ({
  type: 'addCode',
  system: 'ICD-10-CM',
  code,
  label: 'Made up',
});

test("an added code takes the table's label, and one that is not billable is refused", async () => {
  const visit = await user.draft();
  const { codes } = await decide(visit, adding('I10'));
  expect(codes.at(-1)).toMatchObject({
    label: 'Essential (primary) hypertension',
    state: 'accepted',
  });
  await expect(decide(visit, adding('M54.5'))).rejects.toMatchObject({
    status: 422,
  });
});

test("a final note's codes are fixed, and another clinician's are not found", async () => {
  const visit = await user.finalise(await user.draft());
  const accept = { type: 'code', id: visit.codes[0].id, state: 'accepted' };
  await expect(decide(visit, accept)).rejects.toMatchObject({ status: 409 });
  await expect(
    decide(visit, accept, await server.signUp()),
  ).rejects.toMatchObject({ status: 404 });
});

test('an earlier final note raises a caution for its own patient and no other', async () => {
  await user.finalise(await user.draft(undefined, { patientKey: 'local:A' }));
  const later =
    'doctor: Start amoxicillin 500 mg twice daily. => plan: Start amoxicillin 500 mg twice daily.';
  const same = await user.draft(later, { patientKey: 'local:A' });
  const other = await user.draft(later, { patientKey: 'local:B' });
  expect(same.insights).toMatchObject([
    { text: expect.stringMatching(/penicillin allergy.*earlier note/) },
  ]);
  expect(other.insights).toEqual([]);
});

test('search and the list of tables answer for a date', async () => {
  const date = '2027-01-15';
  const { codes } = await user.call('searchCodes', {
    query: { q: 'shingles', system: 'ICD-10-CM', date },
  });
  expect(codes[0].code).toBe('B02.9');
  const { tables } = await user.call('listCodeTables', { query: { date } });
  expect(tables[0]).toMatchObject({
    source: 'starter',
    edition: 'FY2027',
    current: true,
  });
});
