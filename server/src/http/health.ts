import { Router } from 'express';
import type { StepRunner } from '../work/steps';

/**
 * /health says that the API answers, and so that audio is being stored.
 * /ready says that notes can be written too.
 */
export function healthRouter(runner: StepRunner): Router {
  return Router()
    .get('/health', (_request, response) => {
      response.json({ ok: true });
    })
    .get('/ready', async (_request, response) => {
      const models = await runner.readiness();
      const ok = models === 'ready';
      response.status(ok ? 200 : 503).json({ ok, models });
    });
}
