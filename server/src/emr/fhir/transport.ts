import type { Resource } from '@medplum/fhirtypes';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../../log';
import type { Practice } from '../connection/practice';
import { emrError, type EmrErrorCode } from '../emrErrors';

export const FHIR_JSON = 'application/fhir+json';

/** The app gives up at 30 s, and must have its answer before then. */
const ALLOWANCE_MS = 25_000;
const RETRY_PAUSES_MS = [100, 400];

export interface Credentials {
  /** A live token, other than the one that the EMR has just `refused`. */
  accessToken(refused?: string): Promise<string>;
  expire(): void;
}

export interface FhirCall {
  url: URL;
  body?: string | URLSearchParams;
  headers?: Record<string, string>;
  /** A plain `create` is the only kind that is not safe to repeat. */
  kind: 'read' | 'conditionalCreate' | 'create';
}

interface Reply {
  status: number;
  resource?: Resource;
  rateLimit?: string | null;
}

function issuesOf({ resource }: Reply) {
  return (
    (resource?.resourceType === 'OperationOutcome' && resource.issue) || []
  );
}

function failureOf(reply: Reply): EmrErrorCode {
  const { status } = reply;
  const memberIsGone = issuesOf(reply).some(
    ({ details }) => details?.text === 'Authentication error',
  );
  if (status === 401 || (status === 400 && memberIsGone)) return 'emr_expired';
  if (status === 429) return 'emr_busy';
  if (status === 413) return 'emr_rejected';
  // Anything else that is not FHIR came from a proxy, or was cut short.
  if (!reply.resource) return 'emr_unavailable';
  if (status === 403) return 'emr_forbidden';
  if (status === 404 || status === 410) return 'emr_not_found';
  return [400, 412, 422].includes(status) ? 'emr_rejected' : 'emr_unavailable';
}

/** Medplum sends no Retry-After, but `t` is the seconds until a limit lifts. */
function busyMs({ rateLimit }: Reply): number {
  const seconds = rateLimit?.match(/(?<=\bt=)\d+/g)?.map(Number);
  return seconds ? Math.max(1, ...seconds) * 1000 : Infinity;
}

/** Sends FHIR calls, with the refreshes and retries that each reply allows. */
export class Transport {
  /** False as long as the EMR has plainly refused every write. */
  mayHaveWritten = false;
  readonly #lastStart: number;

  constructor(
    readonly practice: Practice,
    private readonly log: Log,
    private readonly credentials: Credentials,
  ) {
    this.#lastStart =
      Date.now() + ALLOWANCE_MS - practice.timeoutSeconds * 1000;
  }

  async send(call: FhirCall): Promise<Resource> {
    const pauses = call.kind === 'create' ? [] : [...RETRY_PAUSES_MS];
    let refusedToken: string | undefined;
    for (;;) {
      this.#requireTime();
      const token = await this.credentials.accessToken(refusedToken);
      this.#requireTime();
      const reply = await this.#attempt(call, token);
      const isWrite = call.kind !== 'read';
      if (reply.status < 300 && reply.resource) {
        this.mayHaveWritten ||= isWrite;
        return reply.resource;
      }

      const failure = failureOf(reply);
      this.#report(reply);
      let pause = Infinity;
      if (failure === 'emr_busy') {
        pause = busyMs(reply);
      } else if (failure === 'emr_unavailable') {
        this.mayHaveWritten ||= isWrite;
        pause = pauses.shift() ?? Infinity;
      } else if (failure === 'emr_expired') {
        if (refusedToken) this.credentials.expire();
        else pause = 0;
        refusedToken = token;
      }
      if (pause && Date.now() + pause > this.#lastStart)
        throw emrError(failure);
      await sleep(pause);
    }
  }

  #requireTime(): void {
    if (Date.now() > this.#lastStart) throw emrError('emr_unavailable');
  }

  async #attempt(call: FhirCall, token: string): Promise<Reply> {
    const response = await fetch(call.url, {
      method: call.body ? 'POST' : 'GET',
      body: call.body,
      headers: {
        ...call.headers,
        Accept: FHIR_JSON,
        Authorization: `Bearer ${token}`,
      },
      redirect: 'error',
      signal: AbortSignal.timeout(this.practice.timeoutSeconds * 1000),
    }).catch(() => undefined);
    if (!response) return { status: 0 };
    const body = (await response.json().catch(() => null)) as Resource | null;
    return {
      status: response.status,
      resource: body?.resourceType && body,
      rateLimit: response.headers.get('RateLimit'),
    };
  }

  /** An issue's text may hold patient data, so it is never logged. */
  #report(reply: Reply): void {
    const issues = issuesOf(reply).map(({ code, expression }) => ({
      code,
      expression,
    }));
    this.log.warn({ status: reply.status, issues }, 'EMR call failed');
  }
}
