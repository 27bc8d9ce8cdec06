import type { RequestHandler, Response } from 'express';

type Effect =
  /** Answers this, and does none of the work. */
  | { status: number; body?: object | string; headers?: Record<string, string> }
  /** Does the work, then drops the connection. */
  | { loseReply: true }
  /** Does the work only once this settles. */
  | { until: Promise<unknown> };

export type Fault = Effect & {
  /** Tried on lines such as "POST /fhir/R4/Condition". */
  on: RegExp;
  /** Matching requests to let through first. */
  after?: number;
  /** How many it strikes. By default all, until `clear`. */
  times?: number;
};

function dropReply(response: Response): void {
  response.end = () => response.destroy();
}

/** Failures on demand, and a list of the requests that arrived. */
export class Faults {
  readonly requests: string[] = [];
  private readonly matched = new Map<Fault, number>();

  add(fault: Fault): void {
    this.matched.set(fault, 0);
  }

  clear(): void {
    this.matched.clear();
    this.requests.length = 0;
  }

  private faultFor(line: string): Fault | undefined {
    for (const [fault, seen] of this.matched) {
      const { on, after = 0, times = Infinity } = fault;
      if (!on.test(line)) continue;
      this.matched.set(fault, seen + 1);
      if (seen >= after && seen < after + times) return fault;
    }
  }

  readonly middleware: RequestHandler = async (request, response, next) => {
    const line = `${request.method} ${request.url}`;
    this.requests.push(line);
    const fault = this.faultFor(line);
    if (fault && 'status' in fault) {
      const { status, headers = {}, body } = fault;
      const issue = [{ severity: 'error', code: 'exception' }];
      response.status(status).set(headers);
      response.send(body ?? { resourceType: 'OperationOutcome', issue });
      return;
    }
    if (fault && 'loseReply' in fault) dropReply(response);
    if (fault && 'until' in fault) await fault.until;
    next();
  };
}
