import { ChartwrenError } from '@chartwren/core';
import * as oidc from 'openid-client';
import type { Log } from '../../log';
import { emrError } from '../emrErrors';
import type { Practice } from './practice';

const READ = [
  'Patient',
  'Appointment',
  'Observation',
  'MedicationRequest',
  'Medication',
  'ServiceRequest',
  'Procedure',
  'Immunization',
];
const WRITTEN = [
  'Encounter',
  'Binary',
  'DocumentReference',
  'ClinicalImpression',
  'Condition',
  'AllergyIntolerance',
  'MedicationStatement',
  'FamilyMemberHistory',
];
const RESOURCE_SCOPES = [
  ...READ.map((type) => `user/${type}.rs`),
  ...WRITTEN.map((type) => `user/${type}.crs`),
];

/** Medplum's answers for a token expired, revoked, or of a former member. */
const REFUSALS = [
  'invalid_request',
  'invalid_grant',
  'access_denied',
  404,
  410,
];

export interface Tokens {
  access: string;
  refresh: string;
  expiresAt: number;
}

export interface SignInChecks {
  expectedState: string;
  expectedNonce: string;
  pkceCodeVerifier: string;
}

/** The OAuth error code, or failing that the HTTP status. */
function causeOf(error: unknown): string | number | undefined {
  if (error instanceof oidc.ResponseBodyError) return error.error;
  if (error instanceof oidc.AuthorizationResponseError) return error.error;
  if (!(error instanceof oidc.ClientError)) return undefined;
  return error.cause instanceof Response ? error.cause.status : error.code;
}

function tokensOf(reply: oidc.TokenEndpointResponse, refresh: string): Tokens {
  return {
    access: reply.access_token,
    refresh: reply.refresh_token ?? refresh,
    expiresAt: Date.now() + (reply.expires_in ?? 0) * 1000,
  };
}

/** SMART on FHIR with one practice's EMR. It stores nothing. */
export class Smart {
  #configuration: oidc.Configuration | undefined;

  constructor(
    readonly practice: Practice,
    private readonly log: Log,
  ) {}

  async beginSignIn(redirectUri: string) {
    const checks: SignInChecks = {
      expectedState: oidc.randomState(),
      expectedNonce: oidc.randomNonce(),
      pkceCodeVerifier: oidc.randomPKCECodeVerifier(),
    };
    const url = oidc.buildAuthorizationUrl(await this.#configured(), {
      redirect_uri: redirectUri,
      scope: `openid fhirUser offline_access ${RESOURCE_SCOPES.join(' ')}`,
      state: checks.expectedState,
      nonce: checks.expectedNonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(
        checks.pkceCodeVerifier,
      ),
      code_challenge_method: 'S256',
      aud: this.practice.baseUrl,
      // Otherwise Medplum reuses whoever signed in during the last hour.
      prompt: 'login',
    });
    return { url, checks };
  }

  async finishSignIn(callback: URL, checks: SignInChecks) {
    const reply = await oidc
      .authorizationCodeGrant(await this.#configured(), callback, checks)
      .catch((error: unknown) => {
        const failure = this.#failure('sign-in', error);
        const wasRefused =
          error instanceof oidc.AuthorizationResponseError ||
          error instanceof oidc.ResponseBodyError;
        throw wasRefused
          ? new ChartwrenError('bad_code', 'The EMR sign-in was not completed.')
          : failure;
      });

    const fhirUser = reply.claims()?.fhirUser;
    const providerId =
      typeof fhirUser === 'string' &&
      /(?:^|\/)Practitioner\/([\w.-]+)$/.exec(fhirUser)?.[1];
    const granted = reply.scope?.split(' ') ?? [];
    const missing = RESOURCE_SCOPES.filter((scope) => !granted.includes(scope));
    if (providerId && reply.refresh_token && !missing.length) {
      return { providerId, tokens: tokensOf(reply, reply.refresh_token) };
    }

    await this.signOut(tokensOf(reply, ''));
    throw emrError(
      'emr_forbidden',
      providerId
        ? `The EMR did not grant ${missing.join(', ') || 'offline_access'}. Ask its administrator.`
        : "That is not a clinician's EMR account. Sign in as a practitioner.",
    );
  }

  /** Null when the EMR will not renew this sign-in. */
  async refresh({ refresh }: Tokens): Promise<Tokens | null> {
    const configuration = await this.#configured();
    try {
      const reply = await oidc.refreshTokenGrant(configuration, refresh);
      return tokensOf(reply, refresh);
    } catch (error) {
      if (REFUSALS.includes(causeOf(error) ?? '')) return null;
      throw this.#failure('refresh', error);
    }
  }

  /** Never fails, since the caller drops the tokens either way. */
  async signOut(tokens: Tokens): Promise<void> {
    try {
      const configuration = await this.#configured();
      const live =
        tokens.expiresAt > Date.now() ? tokens : await this.refresh(tokens);
      if (!live) return;
      // Medplum has no revocation endpoint; this one lies beside its others.
      const { token_endpoint } = configuration.serverMetadata();
      const url = new URL('logout', token_endpoint);
      await oidc.fetchProtectedResource(
        configuration,
        live.access,
        url,
        'POST',
      );
    } catch (error) {
      this.#failure('sign-out', error);
    }
  }

  #failure(step: string, error: unknown): ChartwrenError {
    this.log.warn({ step, cause: causeOf(error) }, 'EMR authorisation failed');
    return emrError('emr_unavailable');
  }

  async #configured(): Promise<oidc.Configuration> {
    try {
      return (this.#configuration ??= await this.discover());
    } catch (error) {
      throw this.#failure('discovery', error);
    }
  }

  /** Throws the network's own error, which is for the operator alone. */
  async discover(): Promise<oidc.Configuration> {
    const { baseUrl, clientId, clientSecret, timeoutSeconds } = this.practice;
    // The settings allow plain HTTP on loopback only.
    const isPlain = baseUrl.startsWith('http:');
    const execute = isPlain ? [oidc.allowInsecureRequests] : [];
    const read = async (url: URL): Promise<oidc.ServerMetadata> => {
      const options = { execute, timeout: timeoutSeconds };
      const found = await oidc.discovery(url, clientId, {}, undefined, options);
      return found.serverMetadata();
    };
    const smart = await read(
      new URL('.well-known/smart-configuration', baseUrl),
    );
    // Only the OpenID document lists the algorithms that sign id tokens.
    const openId = await read(new URL(smart.issuer));
    const configuration = new oidc.Configuration(
      { ...openId, ...smart },
      clientId,
      {},
      // Basic would percent-encode the id, which Medplum does not decode.
      oidc.ClientSecretPost(clientSecret),
    );
    configuration.timeout = timeoutSeconds;
    for (const apply of execute) apply(configuration);
    return configuration;
  }
}
