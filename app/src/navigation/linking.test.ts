import { linking } from './linking';

const pathOf = (route) =>
  linking.getPathFromState({ routes: [route] }, linking.config);

test("a note's address holds its visit's id", () => {
  expect(pathOf({ name: 'NoteReview', params: { visitId: 'a1' } })).toBe(
    '/app/notes/a1',
  );
});

test('no other param reaches the address', () => {
  const params = { patientKey: 'local:PT-0042', label: 'PT-0042' };
  expect(pathOf({ name: 'Brief', params })).not.toContain('PT-0042');
});
