import { bytesBody, ChartwrenError, LIMITS, type Route } from '@chartwren/core';
import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { tooLarge } from './errors';

export interface Input {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

// The route decides what its body is, whatever type the client declares.
const type = (): boolean => true;
const readBytes = promisify(express.raw({ type, limit: LIMITS.chunkBytes }));
const readJson = promisify(express.json({ type, limit: LIMITS.jsonBytes }));

export async function readBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<void> {
  if (!route.body) return;
  const [read, limit] =
    route.body === bytesBody
      ? [readBytes, LIMITS.chunkBytes]
      : [readJson, LIMITS.jsonBytes];
  // The parsers would take in all of an oversized body before refusing it.
  if (Number(request.get('Content-Length')) > limit) throw tooLarge(limit);
  await read(request, response);
}

export function validInput(route: Route, request: Request): Input {
  return {
    params: validated(route.params, request.params),
    query: validated(route.query, request.query),
    body: validated(route.body, request.body ?? {}),
  };
}

function validated(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value);
  const [issue] = error?.issues ?? [];
  if (!issue) return data;
  const field = issue.path.join('.');
  throw new ChartwrenError(
    'invalid_input',
    field ? `${issue.message} (${field})` : issue.message,
  );
}
