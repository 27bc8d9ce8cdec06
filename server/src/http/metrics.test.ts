import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { hum, SECOND, startTestServer } from '../../../test/support/server';

test('metrics are off until a token is set, and are then for its holder alone', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const token = randomUUID();
  const scrape = (bearer) =>
    fetch(`${server.url}/metrics`, {
      headers: { Authorization: `Bearer ${bearer}` },
    });
  expect((await scrape(token)).status).toBe(404);

  await server.restart({ env: { CHARTWREN_METRICS_TOKEN: token } });
  const user = await server.signUp();
  for (const wrong of ['', user.accessToken]) {
    expect((await scrape(wrong)).status).toBe(401);
  }

  const { id } = await user.startVisit();
  await user.upload(id, hum(1), { segment: 1 });
  const text = await (await scrape(token)).text();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'chartwren_models_ready 1',
      'chartwren_visits_recording 1',
      'chartwren_visits_failed 0',
      `chartwren_audio_waiting_bytes ${SECOND}`,
      'chartwren_last_backup_timestamp_seconds 0',
      'chartwren_request_duration_seconds_count{route="createVisit",status="200"} 1',
    ]),
  );
  expect(text).not.toMatch(new RegExp(`${id}|${user.id}`));
});
