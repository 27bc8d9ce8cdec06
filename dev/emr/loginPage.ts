import express, { type Router } from 'express';
import type Provider from 'oidc-provider';
import { EMR_LOGINS } from './logins';

const page = (refused: boolean): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>EMR stand-in</title>
<style>
  body { font: 16px system-ui; max-width: 22rem; margin: 4rem auto; padding: 1rem }
  input, button { box-sizing: border-box; width: 100%; margin: .25rem 0 1rem; padding: .75rem; font: inherit }
</style>
<main>
  <h1>EMR stand-in</h1>
  ${refused ? '<p role="alert">E-mail or password is incorrect.</p>' : ''}
  <form method="post">
    <label>E-mail <input name="email" type="email" required autofocus></label>
    <label>Password <input name="password" type="password" required></label>
    <button>Sign in</button>
    <button name="cancel" value="yes" formnovalidate>Cancel</button>
  </form>
</main>
</html>`;

/** The EMR's own sign-in form. `granted` picks the scopes that it gives. */
export function loginPage(
  provider: Provider,
  granted: (asked: string[]) => string[],
): Router {
  const router = express.Router();
  router
    .route('/signin/:uid')
    .get((_request, response) => void response.send(page(false)))
    .post(express.urlencoded(), async (request, response) => {
      const form = request.body as Record<string, string | undefined>;
      if (form.cancel) {
        const result = { error: 'access_denied' };
        return provider.interactionFinished(request, response, result);
      }
      const accountId = Object.values(EMR_LOGINS).find(
        ({ email, password }) =>
          email === form.email && password === form.password,
      )?.profile;
      if (!accountId) return void response.status(400).send(page(true));

      const { params } = await provider.interactionDetails(request, response);
      const asked = String(params.scope).split(' ');
      const given = granted(asked);
      const clientId = String(params.client_id);
      const grant = new provider.Grant({ accountId, clientId });
      for (const scope of asked) {
        if (given.includes(scope)) grant.addOIDCScope(scope);
        else grant.rejectOIDCScope(scope);
      }
      return provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    });
  return router;
}
