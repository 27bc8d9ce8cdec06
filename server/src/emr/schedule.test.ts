import { chartOf } from '@chartwren/dev/emr/chartBuilder';
import dayjs from 'dayjs';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { startEmrSite } from '../../../test/support/emr';

let site, user;
beforeAll(async () => {
  site = await startEmrSite();
  user = await site.connectedUser();
});
beforeEach(() => site.emr.reset());
afterAll(() => site.stop());

describe('the schedule', () => {
  const day = (date, timeZone = 'UTC') =>
    user.call('getSchedule', { query: { date, timeZone } });
  const idsOn = async (...when) =>
    (await day(...when)).appointments.map((one) => one.emrAppointmentId);
  const booking = (id, start, fields) => ({
    ...chartOf('quennell').appointment('09:00', 15, 'Review'),
    id,
    start: dayjs(start).toISOString(),
    end: dayjs(start).add(20, 'minute').toISOString(),
    ...fields,
  });

  test("lists the clinician's own appointments, in order", async () => {
    const { start } = await site.emr.repository.readResource(
      'Appointment',
      'ashgrove-0840',
    );
    const { appointments, stale } = await user.call('getSchedule', {
      query: { date: dayjs(start).format('YYYY-MM-DD') },
    });
    expect(stale).toBe(false);
    expect(appointments.map(({ patient }) => patient.displayLabel)).toEqual([
      'Tobin Ashgrove',
      'Ines Thackervale',
      'Marlo Quennell',
      'Priya Wendlecott',
      'Odile Farrowby',
    ]);
    expect(appointments[0]).toMatchObject({
      patientKey: 'emr:ashgrove',
      patient: { dob: '1961-08-02' },
      start,
      durationMin: 20,
      reason: 'Diabetes review',
    });
  });

  test("a day runs between the clinician's midnights, also when clocks change", async () => {
    await site.emr.add([
      booking('eve', '2020-11-01T06:59:00Z'),
      booking('first', '2020-11-01T07:00:00Z'),
      booking('hour-25', '2020-11-02T07:30:00Z'),
      booking('next', '2020-11-02T08:00:00Z'),
    ]);
    const pacific = await idsOn('2020-11-01', 'America/Los_Angeles');
    expect(pacific).toEqual(['first', 'hour-25']);
    expect(await idsOn('2020-11-01')).toEqual(['eve', 'first']);
    await expect(day('2020-11-01', 'Mars/Base')).rejects.toThrow('time zone');
  });

  test('leaves out what is not happening, and keeps an unreadable patient', async () => {
    const at = '2020-06-01T10:00:00Z';
    const [, doctor] = booking('', at).participant;
    const hidden = { actor: { reference: 'Patient/x', display: 'A. Hidden' } };
    await site.emr.add([
      booking('cancelled', at, { status: 'cancelled' }),
      booking('noshow', at, { status: 'noshow' }),
      booking('mistake', at, { status: 'entered-in-error' }),
      booking('meeting', at, { participant: [doctor] }),
      booking('kept', at, {
        participant: [doctor, hidden],
        reasonCode: undefined,
        description: 'Rash',
      }),
    ]);
    expect((await day('2020-06-01')).appointments).toMatchObject([
      { reason: 'Rash', patient: { displayLabel: 'A. Hidden', dob: null } },
    ]);
  });

  test('reads every page, but follows no link out of the FHIR base', async () => {
    const at = '2020-06-02T10:00:00Z';
    await site.emr.add(
      Array.from({ length: 130 }, (_, n) => booking(`many-${n}`, at)),
    );
    expect(new Set(await idsOn('2020-06-02')).size).toBe(130);

    const url = `${site.emr.baseUrl}../../outside`;
    const body = { resourceType: 'Bundle', link: [{ relation: 'next', url }] };
    site.emr.faults.add({ on: /Appointment/, status: 200, body });
    await expect(day('2020-06-03')).rejects.toThrow('only part of this day');
    expect(site.emr.faults.requests.join()).not.toContain('outside');
  });

  test('while the EMR is down, gives the copy last read with its time', async () => {
    await site.emr.add([booking('saved', '2020-06-04T10:00:00Z')]);
    const fresh = await day('2020-06-04');
    site.emr.faults.add({ on: /Appointment/, status: 503 });
    expect(await day('2020-06-04')).toEqual({ ...fresh, stale: true });
    await expect(day('2020-06-05')).rejects.toMatchObject({ status: 502 });
  });
});

describe('patient search', () => {
  const search = (q) => user.call('searchEmrPatients', { query: { q } });
  const keysFor = async (q) => (await search(q)).patients.map(({ key }) => key);

  test.each([
    'quen',
    ' MARLO  QUENNELL ',
    'Quennell, Marlo',
    'MRN-1003',
    '1968-03-14',
    '3/14/1968',
    '14.03.1968',
    '14 mar 1968',
    'March 14th, 1968',
  ])('finds him by "%s"', async (q) => {
    expect(await keysFor(q)).toEqual(['emr:quennell']);
  });

  test.each(['ennell', 'Quennell,Ashgrove', 'MRN-1003,MRN-1001', 'zz&_id=x'])(
    'finds nobody by "%s"',
    async (q) => expect(await keysFor(q)).toEqual([]),
  );

  test('needs two letters or digits', async () => {
    await expect(search('q ,.')).rejects.toThrow('two letters or digits');
  });

  test('keeps names out of URLs', async () => {
    await search('Quennell');
    expect(new Set(site.emr.faults.requests)).toEqual(
      new Set(['POST /fhir/R4/Patient/_search']),
    );
  });

  test('shows twenty, and says that there are more', async () => {
    await site.emr.add(
      Array.from({ length: 21 }, (_, n) =>
        chartOf(`s${n}`).patient('Sam', 'Smith', 'male', '1990', `S${n}`),
      ),
    );
    const { patients, more } = await search('smith');
    expect([patients.length, more]).toEqual([20, true]);
  });
});
