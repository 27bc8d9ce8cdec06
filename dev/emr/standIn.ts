import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Bundle, Patient, Resource } from '@medplum/fhirtypes';
import express from 'express';
import { resourcesOf } from './bundles';
import { Faults } from './faults';
import { fhirApi } from './fhirApi';
import { PRACTICE_ID } from './logins';
import { oauthServer, USUAL_POLICY } from './oauth';
import { ChartRepository } from './repository';
import { sampleDay } from './sampleDay';
import { TokenStore } from './tokenStore';

/**
 * A stand-in for a practice's Medplum, on loopback, holding a day of invented
 * patients. Start Chartwren with its `env`, then `register` that server.
 */
export async function startEmr(port = 0) {
  const repository = new ChartRepository();
  const faults = new Faults();
  const tokens = new TokenStore();
  const policy = { ...USUAL_POLICY };
  const client = { id: 'chartwren-stand-in', secret: randomUUID() };

  const app = express().use(faults.middleware);
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const baseUrl = `${issuer}fhir/R4/`;

  /** Adds resources as they are, replacing any with the same id. */
  async function add(resources: Resource[]): Promise<void> {
    for (const resource of resources) {
      const id = resource.id ?? randomUUID();
      await repository.createResource({ ...resource, id }, undefined, true);
    }
  }
  await add(sampleDay());

  return {
    baseUrl,
    repository,
    faults,
    tokens,
    policy,
    add,
    env: {
      CHARTWREN_EMR_PRACTICE_ID: PRACTICE_ID,
      CHARTWREN_EMR_URL: baseUrl,
      CHARTWREN_EMR_CLIENT_ID: client.id,
      CHARTWREN_EMR_CLIENT_SECRET: client.secret,
    },

    /** Does what a project's admin does: names the one redirect address. */
    register(chartwrenUrl: string): void {
      const redirectUri = new URL('/emr/callback', chartwrenUrl).href;
      const { router, scopesOf } = oauthServer({
        issuer,
        client: { ...client, redirectUri },
        policy,
        tokens,
      });
      app.use(router);
      app.use('/fhir/R4', fhirApi({ baseUrl, repository, scopesOf }));
    },

    /** Loads any FHIR bundle, and returns the patients in it. */
    async load(bundle: Bundle): Promise<Patient[]> {
      const resources = resourcesOf(bundle);
      await add(resources);
      return resources.filter((one) => one.resourceType === 'Patient');
    },

    /** Back to the sample day and no faults. Sign-ins stay. */
    async reset(): Promise<void> {
      faults.clear();
      Object.assign(policy, USUAL_POLICY);
      repository.clear();
      await add(sampleDay());
    },

    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
