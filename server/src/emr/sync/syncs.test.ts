import { chartOf } from '@chartwren/dev/emr/chartBuilder';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  connect,
  COUGH_VISIT,
  QUENNELL,
  startEmrSite,
} from '../../../../test/support/emr';
import { eventually } from '../../../../test/support/server';

const WRITE = /^POST \/fhir\/R4\/\w+$/;
const WRITES = [
  'Encounter',
  'Binary',
  'DocumentReference',
  'ClinicalImpression',
  'Condition',
  'Condition',
  'AllergyIntolerance',
  'MedicationStatement',
  'FamilyMemberHistory',
];

let site, faults, user;
beforeAll(async () => {
  site = await startEmrSite();
  ({ faults } = site.emr);
  user = await site.connectedUser();
});
beforeEach(() => site.emr.reset());
afterAll(() => site.stop());

const at = ({ id }) => ({ params: { id } });
const sync = (visit, body = {}) =>
  user.call('syncVisit', { ...at(visit), body });
const preview = (visit, query = {}) =>
  user.call('previewSync', { ...at(visit), query });
const current = (visit) => user.call('getVisit', at(visit));
const reopen = (visit) => user.call('reopenVisit', at(visit));
const decoded = (data) => Buffer.from(data, 'base64').toString();

async function finalVisit(fields = QUENNELL) {
  let visit = await user.draft(COUGH_VISIT, fields);
  for (const { id, label } of visit.codes) {
    if (!/^(gout|essential|losartan)/i.test(label)) continue;
    visit = await user.call('decideSuggestion', {
      ...at(visit),
      body: { type: 'code', id, state: 'accepted' },
    });
  }
  return user.finalise(visit);
}

/** What Chartwren has put into the EMR, in the order of writing. */
async function written() {
  const all = await Promise.all(
    [...new Set(WRITES)].map((resourceType) =>
      site.emr.repository.searchResources({ resourceType }),
    ),
  );
  return all.flat().filter((one) => one.identifier || one.securityContext);
}
const writtenTypes = async () =>
  (await written()).map(({ resourceType }) => resourceType);

function gate(on) {
  let open;
  faults.add({ on, until: new Promise((resolve) => (open = resolve)) });
  const reached = () =>
    eventually(() => faults.requests.some((r) => on.test(r)));
  return { open, reached };
}

describe('a sync', () => {
  test('is previewed against the chart, without writing', async () => {
    const { patient, items, stoppedMedications } = await preview(
      await finalVisit(),
    );
    expect(patient).toMatchObject({ key: 'emr:quennell', dob: '1968-03-14' });
    expect(items.slice(3).map(({ text, state }) => [text, state])).toEqual([
      ['Hypertension', 'inChart'],
      ['Gout', 'new'],
      ['Essential (primary) hypertension', 'inChart'],
      ['Gout, unspecified', 'new'],
      ['Penicillin', 'inChart'],
      ['Latex (rash)', 'new'],
      ['Atorvastatin 20 mg daily', 'inChart'],
      ['Losartan 50 mg daily', 'new'],
      ['Father: heart attack (age 55)', 'inChart'],
      ['Mother: diabetes', 'new'],
    ]);
    expect(stoppedMedications).toEqual(['Lisinopril']);
    expect(await written()).toEqual([]);
  });

  test("passes Medplum's validator, and reads back as it was approved", async () => {
    const visit = await finalVisit();
    const synced = await sync(visit);
    expect(synced).toMatchObject({ status: 'synced', errorMessage: null });

    const resources = await written();
    const { validateResource } = await import('@medplum/core');
    expect(resources.flatMap((one) => validateResource(one))).toEqual([]);
    const [{ id: encounterId }, binary] = resources;
    const subject = { reference: 'Patient/quennell' };
    const encounter = { reference: `Encounter/${encounterId}` };
    const clinician = { reference: 'Practitioner/ellery' };
    const coded = (code) => ({ coding: [{ code }] });
    const accepted = visit.codes.filter(({ state }) => state === 'accepted');
    expect(resources).toMatchObject([
      { subject, appointment: [{ reference: 'Appointment/quennell-0945' }] },
      { securityContext: subject },
      {
        subject,
        author: [clinician],
        type: coded('11506-3'),
        content: [{ attachment: { url: `Binary/${binary.id}` } }],
      },
      {
        encounter,
        summary: visit.note.assessmentPlan,
        note: [{ text: decoded(binary.data) }],
      },
      { category: [coded('problem-list-item')], code: { text: 'Gout' } },
      { category: [coded('encounter-diagnosis')], code: coded('M10.9') },
      { patient: subject, recorder: clinician, code: { text: 'Latex (rash)' } },
      {
        context: encounter,
        status: 'unknown',
        medicationCodeableConcept: {
          ...coded(accepted.find(({ kind }) => kind === 'medication').code),
          text: 'Losartan 50 mg daily',
        },
      },
      {
        relationship: coded('MTH'),
        condition: [{ code: { text: 'diabetes' } }],
      },
    ]);

    const text = decoded(binary.data);
    for (const { body } of visit.note.sections) expect(text).toContain(body);
    expect(visit.codes.filter(({ code }) => text.includes(code))).toEqual(
      accepted,
    );
    expect(
      synced.emrEntries
        .filter(({ state }) => state === 'sent')
        .map(({ reference }) => reference),
    ).toEqual(
      resources.toSpliced(1, 1).map((r) => `${r.resourceType}/${r.id}`),
    );
  });

  test('makes the note read-only, and happens once on a double tap', async () => {
    const visit = await finalVisit();
    await Promise.all([sync(visit), sync(visit)]);
    await sync(visit);
    expect(await writtenTypes()).toEqual(WRITES);
    await expect(reopen(visit)).rejects.toMatchObject({ status: 409 });
  });

  test('of a later visit adds its note and no list item twice', async () => {
    await sync(await finalVisit());
    const later = await finalVisit({ ...QUENNELL, appointmentId: null });
    const { emrEntries } = await sync(later);
    const sent = emrEntries.filter(({ state }) => state === 'sent');
    expect(sent.map(({ key }) => key)).toEqual(['enc', 'note', 'ap']);
  });

  test("uses the appointment's encounter, but never another patient's", async () => {
    const opened = (patient, appointment) => ({
      ...chartOf(patient).encounter('AMB', 'Check-in', 0),
      id: `of-${patient}`,
      appointment: [{ reference: `Appointment/${appointment}` }],
    });
    await site.emr.add([
      opened('quennell', 'quennell-0945'),
      opened('ashgrove', 'ashgrove-0840'),
    ]);
    await sync(await finalVisit());
    const [, note] = await written();
    expect(note.context.encounter).toEqual([
      { reference: 'Encounter/of-quennell' },
    ]);

    await sync(
      await finalVisit({ ...QUENNELL, appointmentId: 'ashgrove-0840' }),
    );
    expect(JSON.stringify(await written())).not.toContain('ashgrove');
  });

  test('never matches a typed identifier to a chart by itself', async () => {
    const visit = await finalVisit({ patientKey: 'local:MRN-1003' });
    faults.clear();
    for (const call of [preview, sync]) {
      await expect(call(visit)).rejects.toMatchObject({
        code: 'emr_patient_needed',
      });
    }
    expect(faults.requests).toEqual([]);

    expect(await sync(visit, { emrPatientId: 'wendlecott' })).toMatchObject({
      status: 'synced',
      patient: { key: 'emr:wendlecott', displayLabel: 'Priya Wendlecott' },
    });
  });

  test('is refused for a draft, another chart or an older revision', async () => {
    const draft = await user.draft(COUGH_VISIT, QUENNELL);
    await expect(sync(draft)).rejects.toMatchObject({ code: 'wrong_state' });
    const visit = await user.finalise(draft);
    for (const body of [{ emrPatientId: 'ashgrove' }, { revision: 99 }]) {
      await expect(sync(visit, body)).rejects.toMatchObject({ status: 409 });
    }
    expect(await written()).toEqual([]);
  });

  test('is closed to another account, even one on the same EMR', async () => {
    const visit = await finalVisit();
    const other = await site.connectedUser();
    const input = { ...at(visit), query: {} };
    const answers = await Promise.all([
      other.send('previewSync', input),
      other.send('syncVisit', { ...input, body: {} }),
      other.send('addAddendum', { ...input, body: { id: 'a', text: 'Hi' } }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test('writes nothing if the note is reopened while the chart is read', async () => {
    const visit = await finalVisit();
    faults.clear();
    const { open, reached } = gate(/GET .*Condition/);
    const refused = expect(sync(visit)).rejects.toMatchObject({ status: 409 });
    await reached();
    await reopen(visit);
    open();
    await refused;
    expect(await written()).toEqual([]);
  });

  test('stops when its visit is deleted', async () => {
    const visit = await finalVisit();
    const { open, reached } = gate(WRITE);
    const refused = expect(sync(visit)).rejects.toMatchObject({ status: 410 });
    await reached();
    await user.call('deleteVisit', at(visit));
    open();
    await refused;
    expect(await writtenTypes()).toEqual(['Encounter']);
  });
});

describe('a sync that fails', () => {
  const eachWrite = WRITES.map((type, index) => [index, type]);

  test.each(eachWrite)(
    'at write %i (%s) leaves one of each after Retry',
    async (after) => {
      const visit = await finalVisit();
      faults.add({ on: WRITE, after, status: 500 });
      await expect(sync(visit)).rejects.toMatchObject({ status: 502 });
      expect(await writtenTypes()).toEqual(WRITES.slice(0, after));
      expect((await current(visit)).status).toBe('final');

      faults.clear();
      expect((await sync(visit)).status).toBe('synced');
      expect(await writtenTypes()).toEqual(WRITES);
      const resent = faults.requests.filter((line) => WRITE.test(line));
      expect(resent).toHaveLength(WRITES.length - after);
    },
  );

  test.each(eachWrite)(
    'by losing reply %i (%s) leaves one of each in the chart',
    async (after, type) => {
      const visit = await finalVisit();
      faults.add({ on: WRITE, after, loseReply: true });
      await expect(sync(visit)).rejects.toMatchObject({ status: 502 });
      await expect(reopen(visit)).rejects.toThrow('may already be in the EMR');

      faults.clear();
      expect((await sync(visit)).errorMessage).toBeNull();
      // A Binary cannot be searched for, so its lost twin stays, linked to nothing.
      const expected =
        type === 'Binary' ? WRITES.toSpliced(1, 0, type) : WRITES;
      expect(await writtenTypes()).toEqual(expected);
    },
  );

  test('names what arrived and what did not, and resumes after a restart', async () => {
    const visit = await finalVisit();
    faults.add({ on: /POST .*ClinicalImpression/, status: 500 });
    await sync(visit).catch(() => {});
    await site.server.restart();
    expect((await current(visit)).errorMessage).toMatch(
      /Sent: the encounter, the note\. Not sent: Assessment & Plan, Gout/,
    );
    faults.clear();
    await sync(visit);
    expect(await writtenTypes()).toEqual(WRITES);
  });

  test('to read the chart writes nothing, and still allows Edit', async () => {
    const visit = await finalVisit();
    faults.add({ on: /GET .*AllergyIntolerance/, status: 403 });
    await expect(sync(visit)).rejects.toMatchObject({ code: 'emr_forbidden' });
    expect(await written()).toEqual([]);
    expect((await reopen(visit)).status).toBe('draft');
  });

  test('to read a list to its end writes nothing', async () => {
    const visit = await finalVisit();
    const link = [{ relation: 'next', url: `${site.emr.baseUrl}Condition?p` }];
    const body = { resourceType: 'Bundle', link };
    faults.add({ on: /GET .*Condition/, status: 200, body });
    await expect(sync(visit)).rejects.toThrow('too long to check');
    expect(await written()).toEqual([]);
  });

  test('plainly at its first write still allows Edit', async () => {
    const visit = await finalVisit();
    faults.add({ on: WRITE, status: 403 });
    await expect(sync(visit)).rejects.toThrow('Rejected: the encounter');
    expect((await preview(visit)).items[0].state).toBe('rejected');
    expect(await reopen(visit)).toMatchObject({
      status: 'draft',
      emrEntries: [],
    });
  });

  test('on a rejected item sends the rest, and ends once that is skipped', async () => {
    const visit = await finalVisit();
    faults.add({ on: /POST .*AllergyIntolerance/, status: 400 });
    await expect(sync(visit)).rejects.toThrow(
      /^422 .*Rejected: Latex \(rash\)\./,
    );
    const { key } = (await preview(visit)).items.find(
      ({ state }) => state === 'rejected',
    );

    const { status, emrEntries } = await sync(visit, { skip: [key] });
    expect(status).toBe('synced');
    expect(emrEntries.find((item) => item.key === key).state).toBe('skipped');
    expect(await writtenTypes()).toEqual(WRITES.toSpliced(6, 1));
  });

  test('on an expired sign-in stays final, and goes on after Reconnect', async () => {
    const visit = await finalVisit();
    faults.add({ on: WRITE, after: 3, status: 401 });
    await expect(sync(visit)).rejects.toMatchObject({ status: 409 });
    expect(await current(visit)).toMatchObject({
      status: 'final',
      errorCode: 'emr_expired',
    });
    faults.clear();
    await connect(user);
    await sync(visit);
    expect(await writtenTypes()).toEqual(WRITES);
  });
});

describe('an addendum', () => {
  const text = 'Phoned: K⁺ 5.1, recheck in <2 weeks.';
  const add = (visit, body = { id: 'first', text }) =>
    user.call('addAddendum', { ...at(visit), body });
  const documents = async () =>
    (await written()).filter((one) => one.resourceType === 'DocumentReference');

  test('is appended to the note in the EMR, and cannot be changed', async () => {
    const visit = await finalVisit();
    await expect(add(visit)).rejects.toMatchObject({ code: 'wrong_state' });
    await sync(visit);
    const { addenda } = await add(visit);
    expect(addenda).toMatchObject([{ text, syncedAt: expect.any(String) }]);

    const [note, addendum] = await documents();
    expect(decoded(addendum.content[0].attachment.data)).toBe(text);
    expect(addendum).toMatchObject({
      type: { coding: [{ code: '55107-7' }] },
      context: note.context,
      relatesTo: [
        {
          code: 'appends',
          target: { reference: `DocumentReference/${note.id}` },
        },
      ],
    });
    const changed = add(visit, { id: 'first', text: 'Other' });
    await expect(changed).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is kept when its reply is lost, and arrives once on Retry', async () => {
    const visit = await sync(await finalVisit());
    faults.add({ on: WRITE, loseReply: true });
    expect((await add(visit)).addenda).toMatchObject([
      { text, syncedAt: null, errorMessage: 'The EMR is not answering.' },
    ]);
    faults.clear();
    expect((await add(visit)).addenda).toMatchObject([{ errorMessage: null }]);
    expect(await documents()).toHaveLength(2);
  });
});
