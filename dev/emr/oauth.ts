import './webSocketShim';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { getResourceTypes } from '@medplum/core';
import express, { type Request } from 'express';
import Provider, { type errors } from 'oidc-provider';
import { loginPage } from './loginPage';
import type { TokenStore } from './tokenStore';

const HOUR = 60 * 60;
const TWO_WEEKS = 14 * 24 * HOUR;

/** What a project's admin decides. Tests change it between sign-ins. */
export const USUAL_POLICY = {
  accessTokenSeconds: HOUR,
  refreshTokens: true,
  withheldScopes: [] as string[],
};

interface OauthOptions {
  issuer: string;
  client: { id: string; secret: string; redirectUri: string };
  policy: typeof USUAL_POLICY;
  tokens: TokenStore;
}

function createProvider({ issuer, client, policy, tokens }: OauthOptions) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const provider = new Provider(issuer, {
    adapter: tokens.adapter,
    clients: [
      {
        client_id: client.id,
        client_secret: client.secret,
        redirect_uris: [client.redirectUri],
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES384',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    enabledJWA: { idTokenSigningAlgValues: ['ES384'] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    scopes: [
      'offline_access',
      ...getResourceTypes().flatMap((t) => [`user/${t}.rs`, `user/${t}.crs`]),
    ],
    claims: { openid: ['sub'], fhirUser: ['fhirUser'] },
    extraParams: ['aud'],
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, fhirUser: accountId }),
    }),
    conformIdTokenClaims: false,
    issueRefreshToken: () => policy.refreshTokens,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, { uid }) => `/signin/${uid}` },
    routes: { authorization: '/oauth2/authorize', token: '/oauth2/token' },
    // The default error page loads a web font from the internet.
    renderError: (context, error) => void (context.body = error),
    ttl: {
      AccessToken: () => policy.accessTokenSeconds,
      IdToken: HOUR,
      Interaction: HOUR,
      Session: HOUR,
      Grant: TWO_WEEKS,
      RefreshToken: TWO_WEEKS,
    },
  });
  // Medplum's word for a refresh token that has expired or been replaced.
  provider.on('grant.error', (context, error: errors.OIDCProviderError) => {
    if (error.error_detail?.startsWith('refresh token')) {
      context.body = { error: 'invalid_request' };
    }
  });
  return provider;
}

/** A real OAuth provider, with Medplum's paths, SMART document and logout. */
export function oauthServer(options: OauthOptions) {
  const { issuer, policy } = options;
  const provider = createProvider(options);

  async function liveToken(request: Request) {
    const bearer = request.get('authorization')?.replace('Bearer ', '');
    const token = bearer ? await provider.AccessToken.find(bearer) : undefined;
    const grant = token && (await provider.Grant.find(token.grantId));
    return grant && { grant, scopes: [...token.scopes] };
  }

  const router = express
    .Router()
    .get('/fhir/R4/.well-known/smart-configuration', (_request, response) => {
      response.json({
        issuer,
        jwks_uri: `${issuer}jwks`,
        authorization_endpoint: `${issuer}oauth2/authorize`,
        token_endpoint: `${issuer}oauth2/token`,
        code_challenge_methods_supported: ['S256'],
        capabilities: ['launch-standalone', 'permission-v2'],
      });
    })
    .post('/oauth2/logout', async (request, response) => {
      const token = await liveToken(request);
      await token?.grant.destroy();
      response.status(token ? 200 : 401).json({});
    })
    .use(
      loginPage(provider, (asked) =>
        asked.filter((scope) => !policy.withheldScopes.includes(scope)),
      ),
    )
    .all(/^(?!\/fhir\/)/, provider.callback());

  return {
    router,
    scopesOf: async (request: Request) => (await liveToken(request))?.scopes,
  };
}
