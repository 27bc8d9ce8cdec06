import { ChartwrenError, type VisitStatus } from '@chartwren/core';
import { Router } from 'express';
import { timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Foundation } from '../services';
import { freeBytes } from '../storage/disk';
import { readInstallation } from '../storage/installation';
import { tokenOf } from './api';

function addGauges(
  registry: Registry,
  { settings, storage, runner }: Foundation,
): void {
  const gauge = (
    name: string,
    help: string,
    read: () => number | Promise<number>,
  ) =>
    new Gauge({
      name: `chartwren_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  const figure = (sql: string, values?: object): number =>
    storage.db.get<{ n: number }>(sql, values)?.n ?? 0;
  // Going through the users lets the count use an index.
  const visits = (status: VisitStatus) => () =>
    figure(
      `SELECT count(*) AS n FROM users
       CROSS JOIN visits ON user_id = users.id AND status = @status`,
      { status },
    );

  gauge('models_ready', '1 while notes can be written', async () =>
    Number((await runner.readiness()) === 'ready'),
  );
  gauge('visits_recording', 'Visits being recorded', visits('recording'));
  gauge('visits_processing', 'Visits awaiting a draft', visits('processing'));
  gauge('visits_failed', 'Visits that need a Retry', visits('failed'));
  gauge('audio_waiting_bytes', 'Audio that is yet to be heard', () =>
    figure(
      'SELECT total(end_byte - start_byte) AS n FROM chunks WHERE file IS NOT NULL',
    ),
  );
  gauge('mail_waiting', 'E-mails that are yet to be sent', () =>
    figure('SELECT count(*) AS n FROM outgoing_mail'),
  );
  gauge('disk_free_bytes', "Room on the data folder's disk", () =>
    freeBytes(settings.dataFolder),
  );
  gauge('last_backup_timestamp_seconds', '0 if there has been none', () => {
    const { backedUpAt } = readInstallation(storage);
    return backedUpAt ? Date.parse(backedUpAt) / 1000 : 0;
  });
}

/**
 * Times the requests that pass it, and serves /metrics to the token's holder.
 * No label comes from a request: a route is known by its name, not its URL.
 */
export function metricsRouter(foundation: Foundation, token: string): Router {
  const { serverCipher } = foundation.storage;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauges(registry, foundation);
  const requests = new Histogram({
    name: 'chartwren_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.01, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  });

  return Router()
    .get('/metrics', async (request, response) => {
      const given = serverCipher.match(tokenOf(request));
      if (!timingSafeEqual(given, serverCipher.match(token))) {
        throw new ChartwrenError('unauthorized', 'Send the metrics token');
      }
      const text = await registry.metrics();
      response.set('Content-Type', registry.contentType).end(text);
    })
    .use((_request, response, next) => {
      const stop = requests.startTimer();
      response.on('finish', () => {
        const { route = 'other' } = response.locals as { route?: string };
        stop({ route, status: response.statusCode });
      });
      next();
    });
}
