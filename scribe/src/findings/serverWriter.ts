import { readFileSync } from 'node:fs';
import { factKindSchema } from '@chartwren/core';
import { z } from 'zod';
import { dataFile } from '../dataFile';
import { failureOf } from '../models/download';
import { isSecureAddress } from '../secureAddress';
import { lazy } from '../tables';
import type { Finding } from './finding';
import { isFiled, namesProblem, NO_PROBLEM } from './format';
import { speakersOf } from './speakers';
import type { Stretch, Writer } from './writer';

const TIMEOUT_MS = 20_000;
const MAX_ANSWER_TOKENS = 1500;
/** A server that did not answer is left alone for this long. */
const REST_MS = 60_000;

/** A practice's own server with OpenAI's chat completions interface. */
export interface ModelServer {
  /** The address that `/chat/completions` follows, usually ending in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

const replySchema = z.object({
  choices: z.tuple([
    z.object({
      // Anything else is an answer that was cut off.
      finish_reason: z.literal('stop'),
      message: z.object({ content: z.string() }),
    }),
  ]),
});

function answerSchema({ lines, start }: Stretch) {
  const line = z.int().max(lines.length - 1);
  const finding = z.object({
    first: line.min(0),
    last: line.min(start),
    kind: factKindSchema,
    problem: z.string().max(80).nullable(),
    corrects: z.boolean(),
    text: z.string().max(300),
  });
  return z.object({
    findings: z.array(finding).max(6 * (lines.length - start)),
  });
}

function talkOf({ lines, start, problem }: Stretch): string {
  const speakers = speakersOf(lines);
  const talk = lines.map(({ text }, line) => ({
    line,
    speaker: speakers[line],
    text,
  }));
  return JSON.stringify({
    problem,
    earlier: talk.slice(0, start),
    chart: talk.slice(start),
  });
}

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** The findings in the body of a server's reply; undefined if it is junk. */
export function readReply(
  body: string,
  stretch: Stretch,
): Finding[] | undefined {
  let answer;
  try {
    const [{ message }] = replySchema.parse(JSON.parse(body)).choices;
    answer = answerSchema(stretch).parse(JSON.parse(message.content));
  } catch {
    return undefined;
  }
  const findings = answer.findings.map((finding) => {
    const heading = isFiled(finding.kind) ? oneLine(finding.problem ?? '') : '';
    return {
      ...finding,
      first: Math.min(finding.first, finding.last),
      problem: heading && heading !== NO_PROBLEM ? heading : null,
      text: oneLine(finding.text),
      confidence: 1,
    };
  });
  const saysSomething = ({ kind, problem, text }: Finding) =>
    namesProblem(kind) ? problem : text;
  return findings.every(saysSomething) ? findings : undefined;
}

const instructions = lazy(() => ({
  role: 'system',
  content: readFileSync(dataFile('writer/instructions.txt'), 'utf8'),
}));

function endpointOf({ url }: ModelServer): string {
  if (!isSecureAddress(url)) {
    throw new Error(
      'The model server needs an https:// address, since patient talk leaves this machine.',
    );
  }
  return url.replace(/(?:\/chat\/completions)?\/?$/, '/chat/completions');
}

/** Throws when no reply comes. */
async function ask(server: ModelServer, stretch: Stretch) {
  const schema = z.toJSONSchema(answerSchema(stretch));
  const response = await fetch(endpointOf(server), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(server.apiKey && { authorization: `Bearer ${server.apiKey}` }),
    },
    body: JSON.stringify({
      model: server.model,
      temperature: 0,
      max_tokens: MAX_ANSWER_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'findings', strict: true, schema },
      },
      messages: [instructions(), { role: 'user', content: talkOf(stretch) }],
    }),
    // Talk goes to the address that the operator named, and nowhere else.
    redirect: 'error',
    signal: AbortSignal.timeout(server.timeoutMs ?? TIMEOUT_MS),
  });
  return { response, findings: readReply(await response.text(), stretch) };
}

/** Tries the server on a made-up line. Returns what went wrong, or null. */
export async function modelServerFault(
  server: ModelServer,
): Promise<string | null> {
  const line = {
    role: 'patient',
    text: 'I have had a cough for 3 days.',
    utterance: 0,
  } as const;
  try {
    const { response, findings } = await ask(server, {
      lines: [line],
      start: 0,
      problem: null,
    });
    if (!response.ok) return `It answered with status ${response.status}.`;
    return findings
      ? null
      : 'Its answer was cut off, or did not follow the JSON schema.';
  } catch (error) {
    return `It did not answer: ${failureOf(error)}.`;
  }
}

/** Asks the server, and has `fallback` read each stretch that it fails on. */
export function serverWriter(server: ModelServer, fallback: Writer): Writer {
  let restsUntil = 0;

  async function findingsFor(stretch: Stretch): Promise<Finding[] | undefined> {
    if (performance.now() < restsUntil) return undefined;
    try {
      return (await ask(server, stretch)).findings;
    } catch {
      restsUntil = performance.now() + REST_MS;
      return undefined;
    }
  }

  return {
    id: `${endpointOf(server)} ${server.model}`,
    async write(stretch) {
      const findings = await findingsFor(stretch);
      if (findings) return { findings, complete: true };
      return { ...(await fallback.write(stretch)), fellBack: true };
    },
  };
}
