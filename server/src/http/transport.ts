import { ChartwrenError } from '@chartwren/core';
import { isLoopback } from '@chartwren/scribe/secureAddress';
import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import { isExposed, settingName, type Settings } from '../settings';

const PROXY_HEADERS = [
  'Forwarded',
  'X-Forwarded-For',
  'X-Forwarded-Host',
  'X-Forwarded-Proto',
  'X-Real-IP',
];

export const isFromThisMachine = (request: Request): boolean =>
  isLoopback(request.hostname ?? '') &&
  !PROXY_HEADERS.some((name) => request.get(name));

/**
 * An exposed server answers only over TLS. One that is set up for this machine
 * alone refuses whatever a proxy, a tunnel or a rebound DNS name brings to it.
 */
export function requireSafeTransport(settings: Settings): RequestHandler {
  const exposed = isExposed(settings);
  return (request, _response, next) => {
    if (exposed && !request.secure) {
      throw new ChartwrenError(
        'tls_required',
        'This server answers only over HTTPS. A proxy must send X-Forwarded-Proto.',
      );
    }
    if (!exposed && !isFromThisMachine(request)) {
      throw new ChartwrenError(
        'tls_required',
        `This server is set up for its own machine only. To run it behind a proxy, set ${settingName('trustProxy')}.`,
      );
    }
    next();
  };
}

export function securityHeaders(settings: Settings): RequestHandler[] {
  const self = "'self'";
  const standard = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // This also governs the recorder's AudioWorklet, a file of the app.
        scriptSrc: [self],
        // react-native-web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'data:', 'blob:'],
        fontSrc: [self, 'data:'],
        mediaSrc: [self, 'blob:'],
        // A note is printed from a frame.
        frameSrc: [self, 'blob:'],
        frameAncestors: [self],
        objectSrc: ["'none'"],
        baseUri: [self],
        formAction: [self],
      },
    },
    // Signing in at the EMR happens in a window that the app opens.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    // On localhost it would force HTTPS on every other local program too.
    strictTransportSecurity: isExposed(settings) && {
      includeSubDomains: false,
    },
  });
  const permissions: RequestHandler = (_request, response, next) => {
    response.set(
      'Permissions-Policy',
      'microphone=(self), camera=(), geolocation=()',
    );
    next();
  };
  return [standard, permissions];
}
