import { chartOf } from '@chartwren/dev/emr/chartBuilder';
import { LABS } from '@chartwren/dev/emr/sampleDay';
import dayjs from 'dayjs';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { COUGH_VISIT, QUENNELL, startEmrSite } from '../../../test/support/emr';

let site, user;
beforeAll(async () => {
  site = await startEmrSite();
  user = await site.connectedUser();
});
beforeEach(() => site.emr.reset());
afterAll(() => site.stop());

const build = (body, who = user) => who.call('buildBrief', { body });
const find = async (query, who = user) =>
  (await who.call('findBrief', { query })).brief;
const status = (code) => ({ coding: [{ code }] });

describe('a brief from the chart', () => {
  test('cites a resource of the EMR for each fact and task', async () => {
    const { summary, lines, checklist } = await build(QUENNELL);
    expect(summary).toContain('reason for visit: Blood pressure, cough');
    expect(summary).toMatch(/Allergies: Penicillin \(\d{4}, hives\)/);
    expect(summary).toContain('BP 152/94');
    for (const { sources } of [
      ...lines.flatMap(({ facts }) => facts),
      ...checklist,
    ]) {
      expect(sources).not.toEqual([]);
      for (const reference of sources) {
        await site.emr.repository.readReference({ reference });
      }
    }
  });

  test("takes no reason from another patient's appointment", async () => {
    const { summary } = await build({
      ...QUENNELL,
      appointmentId: 'ashgrove-0840',
    });
    expect(summary).not.toMatch(/diabetes/i);
  });

  test('drops what is refuted, resolved, stopped or entered in error', async () => {
    const chart = chartOf('wendlecott');
    await site.emr.add([
      {
        ...chart.problem('Gout', 'M10.9', 9),
        clinicalStatus: status('resolved'),
      },
      {
        ...chart.problem('Asthma', 'J45', 9),
        verificationStatus: status('refuted'),
      },
      {
        ...chart.allergy('Latex', 'Rash', 9),
        verificationStatus: status('entered-in-error'),
      },
      { ...chart.prescription('Warfarin', 9), status: 'stopped' },
      { ...chart.result(LABS.potassium, 6.9, 9), status: 'entered-in-error' },
      { resourceType: 'Medication', id: 'm', code: { text: 'Sertraline' } },
      {
        ...chart.prescription('', 9),
        medicationCodeableConcept: undefined,
        medicationReference: { reference: 'Medication/m' },
      },
    ]);
    const { summary } = await build({ patientKey: 'emr:wendlecott' });
    expect(summary).not.toMatch(/gout|asthma|latex|warfarin|potassium/i);
    expect(summary).toContain('Medications: Sertraline');
  });

  test('finds the last A1c behind a flood of newer results', async () => {
    const chart = chartOf('ashgrove');
    const pulse = ['8867-4', 'Heart rate', '/min'];
    await site.emr.add(
      Array.from({ length: 120 }, () => chart.result(pulse, 70, 1)),
    );
    const { summary } = await build({ patientKey: 'emr:ashgrove' });
    expect(summary).toMatch(/A1c 8.6% \(.*up from 7.8%\)/);
  });

  test('says that a list could not be loaded, never that it is empty', async () => {
    site.emr.faults.add({ on: /AllergyIntolerance/, status: 403 });
    const { summary } = await build(QUENNELL);
    expect(summary).toContain('Allergies: Could not load.');
    expect(summary).toContain('Hypertension');
  });

  test('keeps its ticks through Rebuild, for its owner alone', async () => {
    const { id, checklist } = await build(QUENNELL);
    const tick = {
      params: { id, itemId: checklist[1].id },
      body: { done: true },
    };
    await user.call('tickChecklistItem', tick);
    const rebuilt = await build(QUENNELL);
    expect(rebuilt.checklist.filter(({ done }) => done)).toMatchObject([
      { id: tick.params.itemId },
    ]);
    expect(await find(QUENNELL)).toEqual(rebuilt);

    const other = await site.connectedUser();
    expect(await find(QUENNELL, other)).toBeNull();
    expect((await other.send('tickChecklistItem', tick)).status).toBe(404);
  });

  test('is entered in the access log', async () => {
    await build({ patientKey: 'emr:farrowby' });
    const { entries } = await user.call('listAccessLog', { query: {} });
    expect(entries[0]).toMatchObject({
      action: 'view',
      patientLabel: 'Odile Farrowby',
    });
  });
});

describe('a brief for a typed identifier', () => {
  test("comes from the clinician's own final notes, and goes with them", async () => {
    const patient = { patientKey: 'local:Quennell' };
    const draft = await user.draft(COUGH_VISIT, patient);
    expect((await build(patient)).summary).toContain('no earlier final notes');

    await user.finalise(draft);
    const { origin, summary, checklist, lines } = await build({
      patientKey: 'local: quennell',
    });
    expect(origin).toBe('notes');
    expect(summary).toMatch(/Allergies .*Penicillin; Latex \(rash\)/);
    expect(summary).toMatch(
      /Last plan .*Stop lisinopril; Start losartan 50 mg daily/,
    );
    expect(summary).toMatch(/Hypertension.* on Losartan 50 mg daily/);
    expect(lines[0].facts[0].sources).toEqual([`Visit/${draft.id}`]);
    expect(checklist.map(({ text }) => text)).toContain(
      'Check the outcome: Order a uric acid level',
    );
    expect(site.emr.faults.requests).toEqual([]);

    const other = await site.server.signUp();
    expect((await build(patient, other)).summary).toContain(
      'no earlier final notes',
    );
    await user.call('deleteVisit', { params: { id: draft.id } });
    expect(await find(patient)).toBeNull();
  });
});

describe('what was known before a visit', () => {
  const EARACHE = `
    patient: My left ear hurts. => reason: Left ear pain.
    doctor: This is otitis media. => diagnosis/Otitis media
    doctor: Start amoxicillin 500 mg 3 times daily. => plan/Otitis media: Start amoxicillin 500 mg 3 times daily.`;
  const cautions = ({ insights }) => insights.map(({ text }) => text).join();

  test('raises a caution from the chart, and writes nothing into the note', async () => {
    const visit = await user.draft(EARACHE, QUENNELL);
    expect(cautions(visit)).toMatch(/penicillin/i);
    expect(JSON.stringify(visit.note)).not.toMatch(/penicillin|lisinopril/i);

    const moved = await user.call('changePatient', {
      params: { id: visit.id },
      body: { patientKey: 'emr:wendlecott' },
    });
    expect(cautions(moved)).toBe('');
  });

  test('raises one from an earlier final note', async () => {
    const patient = { patientKey: 'local:PT-7' };
    const startedAt = dayjs().subtract(1, 'year').toISOString();
    await user.finalise(
      await user.draft(COUGH_VISIT, { ...patient, startedAt }),
    );
    expect(cautions(await user.draft(EARACHE, patient))).toMatch(/penicillin/i);
  });

  test('still raises it when another list cannot be read', async () => {
    site.emr.faults.add({ on: /FamilyMemberHistory/, status: 403 });
    const visit = await user.draft(EARACHE, QUENNELL);
    expect(cautions(visit)).toMatch(/penicillin/i);
    expect(visit.note.notices.join()).toContain('could not be read in full');
  });

  test('is not needed for a draft, which says that it is missing', async () => {
    site.emr.faults.add({ on: /fhir/, status: 500 });
    const { note } = await user.draft(EARACHE, QUENNELL);
    expect(note.notices.join()).toContain('chart could not be read');
  });
});
