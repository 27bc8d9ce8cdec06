import type { Settings } from '../../settings';

/** The practice's EMR. Only the operator names it; users never give a URL. */
export interface Practice {
  id: string;
  /** The FHIR base, ending in a slash. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  timeoutSeconds: number;
}

export function practiceFrom(settings: Settings): Practice | undefined {
  const { emrPracticeId, emrUrl, emrClientId, emrClientSecret } = settings;
  if (!emrPracticeId || !emrUrl || !emrClientId || !emrClientSecret) return;
  return {
    id: emrPracticeId,
    baseUrl: new URL(emrUrl.replace(/\/*$/, '/')).href,
    clientId: emrClientId,
    clientSecret: emrClientSecret,
    timeoutSeconds: settings.emrTimeoutSeconds,
  };
}
