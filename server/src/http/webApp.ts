import compression from 'compression';
import express, { Router } from 'express';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { tokenOf } from './api';

/** The build puts a hash of the content in these files' names. */
const NAMED_BY_CONTENT = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** The browser app's files. Only these are compressed: they hold no secret. */
export function webAppFiles(folder: string): Router {
  return Router().use(
    compression(),
    express.static(folder, {
      setHeaders: (response, file) => {
        response.setHeader(
          'Cache-Control',
          NAMED_BY_CONTENT.test(file)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
      },
    }),
  );
}

/**
 * Gives the app to a browser that opens one of its screens by address. Screens
 * and API share paths such as /visits, so it goes by what is asked for. Some
 * HTTP libraries ask for HTML by default, but only they bring a token.
 */
export function webAppScreens(folder: string): Router {
  return Router().get(/^[^.]*$/, (request, response, next) => {
    const wantsPage = request.accepts('json', 'html') === 'html';
    if (!wantsPage || tokenOf(request)) return next();
    response.vary('Accept').set('Cache-Control', 'no-cache');
    if (existsSync(join(folder, 'index.html'))) {
      return response.sendFile('index.html', { root: folder });
    }
    response
      .status(503)
      .type('text')
      .send('The browser app is not built. Run "npm start" to build it.');
  });
}
