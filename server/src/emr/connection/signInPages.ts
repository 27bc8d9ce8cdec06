import { Router, type Request, type Response } from 'express';
import { CALLBACK_PATH, SIGN_IN_MS, START_PATH, type SignIns } from './signIns';

const COOKIE = 'chartwren_emr';
const COOKIE_VALUE = new RegExp(`(?:^|; *)${COOKIE}=([\\w-]+)`);

const EXPIRED_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Chartwren</title>
<main style="font-family: system-ui; max-width: 26rem; margin: 20vh auto; padding: 1rem">
<h1>This link has expired</h1>
<p>An EMR sign-in link works once, for ten minutes. Go back to Chartwren and choose Connect again.</p>
</main>
</html>`;

function queryOf({ url }: Request): URLSearchParams {
  return new URLSearchParams(url.replace(/^[^?]*/, ''));
}

function sendOn(response: Response, url: string | undefined): void {
  response.set('Cache-Control', 'no-store');
  if (url) response.redirect(url);
  else response.status(400).send(EXPIRED_PAGE);
}

/** The two addresses that the browser passes on its way to and from the EMR. */
export function signInPages(signIns: SignIns): Router {
  return Router()
    .get(START_PATH, (request, response) => {
      const opened = signIns.openLink(queryOf(request).get('link'));
      if (opened) {
        response.cookie(COOKIE, opened.cookie, {
          httpOnly: true,
          // Plain HTTP is served only on loopback, where Safari would drop it.
          secure: request.secure,
          sameSite: 'lax',
          path: CALLBACK_PATH,
          maxAge: SIGN_IN_MS,
        });
      }
      sendOn(response, opened?.emrUrl);
    })
    .get(CALLBACK_PATH, (request, response) => {
      const cookie = COOKIE_VALUE.exec(request.get('Cookie') ?? '')?.[1];
      const app = signIns.receiveCallback(cookie, queryOf(request));
      if (app) response.clearCookie(COOKIE, { path: CALLBACK_PATH });
      sendOn(response, app);
    });
}
