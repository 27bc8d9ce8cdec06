import {
  bytesBody,
  errorReplySchema,
  IDEMPOTENCY_HEADER,
  ROUTES,
  visitDetailSchema,
  type Route,
} from '@chartwren/core';
import { z } from 'zod';

const API_VERSION = '1';

/** Replies that many routes share are written out once, under these names. */
const SHARED = new Map<z.ZodType, string>([
  [errorReplySchema, 'Error'],
  [visitDetailSchema, 'VisitDetail'],
]);

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return rest;
}

function reply(description: string, shape: z.ZodType): object {
  const name = SHARED.get(shape);
  const schema = name
    ? { $ref: `#/components/schemas/${name}` }
    : jsonSchema(shape, 'output');
  return { description, content: { 'application/json': { schema } } };
}

function parameters(place: 'path' | 'query', fields?: z.ZodObject): object[] {
  if (!fields) return [];
  const { properties = {}, required = [] } = jsonSchema(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

const IDEMPOTENCY_PARAMETER = {
  name: IDEMPOTENCY_HEADER,
  in: 'header',
  description: 'A write repeated with the same key takes effect once',
  schema: { type: 'string' },
};

function requestBody(body: z.ZodType): object {
  const content =
    body === bytesBody
      ? { 'application/octet-stream': {} }
      : { 'application/json': { schema: jsonSchema(body, 'input') } };
  return { required: !body.safeParse({}).success, content };
}

function operation(name: string, route: Route): object {
  const takesKey = route.method !== 'get' && !route.open && !route.repeatable;
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.open ? [] : undefined,
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...(takesKey ? [IDEMPOTENCY_PARAMETER] : []),
    ],
    requestBody: route.body && requestBody(route.body),
    responses: {
      200: reply('Success', route.reply),
      default: reply('Failure', errorReplySchema),
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method] = operation(name, route);
  }
  const schemas = [...SHARED].map(
    ([schema, name]) => [name, jsonSchema(schema, 'output')] as const,
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Chartwren', version: API_VERSION },
    security: [{ bearer: [] }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(schemas),
    },
  };
}
