import { ROUTES, SOAP_TEMPLATE } from '@chartwren/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { chunkOf, eventually, hum, startTestServer } from '../support/server';

const SECRET = 'Quartermaine';
const patientKey = `local:${SECRET}`;
const chunk = chunkOf(hum(1), { segment: 1 });

/** Values for the fields whose rules JSON Schema cannot tell. */
const KNOWN = {
  patientKey: 'local:Own',
  sha256: chunk.query.sha256,
  sections: SOAP_TEMPLATE.sections,
};
const FORMATS = { date: '2026-01-05', 'date-time': '2026-01-05T09:00:00Z' };
const ID_FIELD = /^id$|^(visit|template|dictation|take|brief)Id$/;

/** A value that fits the schema, with `id` wherever a record is named. */
function example(schema, id, name = '') {
  if (ID_FIELD.test(name)) return id;
  if (name in KNOWN) return KNOWN[name];
  const [choice] = schema.oneOf ?? schema.anyOf ?? [];
  if (choice) return example(choice, id, name);
  if (schema.type === 'object') {
    return Object.fromEntries(
      Object.entries(schema.properties ?? {})
        .filter(([key]) => schema.required?.includes(key) || ID_FIELD.test(key))
        .map(([key, field]) => [key, example(field, id, key)]),
    );
  }
  const plain = {
    string: 'example',
    integer: 0,
    number: 0,
    boolean: true,
    array: [],
  };
  return (
    schema.const ??
    schema.enum?.[0] ??
    FORMATS[schema.format] ??
    plain[schema.type] ??
    null
  );
}

function inputFor({ parameters, requestBody }, id) {
  const fields = (place) =>
    Object.fromEntries(
      parameters
        .filter((each) => each.in === place && each.required)
        .map(({ name, schema }) => [name, example(schema, id, name)]),
    );
  const json = requestBody?.content['application/json'];
  const body = json ? example(json.schema, id) : requestBody && chunk.body;
  return { params: fields('path'), query: fields('query'), body };
}

let server, owner, operations, ownIds;

/** One record of every kind. Returns their ids. */
async function fillAccount() {
  const [template, phrase, dictationId, take] = [1, 2, 3, 4].map(() =>
    randomUUID(),
  );
  const save = (name, id, body) => {
    const { body: rest } = inputFor(
      operations.find(({ operationId }) => operationId === name),
      id,
    );
    return owner.call(name, { params: { id }, body: { ...rest, ...body } });
  };
  await save('saveTemplate', template, { name: SECRET });
  await save('savePhrase', phrase, { body: SECRET });
  await save('saveDictation', dictationId, { text: SECRET });
  await save('openTake', take, { dictationId });
  const records = [
    await owner.finalise(await owner.draft(undefined, { patientKey })),
    await owner.draft(undefined, { patientKey }),
    await owner.startVisit({ patientKey }),
    await owner.call('buildBrief', { body: { patientKey } }),
  ];
  await eventually(
    () => !server.services.db.get('SELECT 1 FROM drafting WHERE history_due'),
  );
  return [
    template,
    phrase,
    dictationId,
    take,
    owner.deviceId,
    ...records.map(({ id }) => id),
  ];
}

function rowsOfOwner() {
  const { db } = server.services;
  return db
    .all(
      `SELECT t.name FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
       WHERE t.type = 'table' AND c.name = 'user_id'`,
    )
    .map(({ name }) =>
      JSON.stringify(
        db.all(`SELECT * FROM ${name} WHERE user_id = @id`, { id: owner.id }),
      ),
    );
}

const namesRecord = (operation) =>
  JSON.stringify(inputFor(operation, 'THE-ID')).includes('THE-ID');

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method,
      ...operation,
    })),
  );
  ownIds = await fillAccount();
});
afterAll(() => server.stop());

test('the OpenAPI document and the handlers both cover every route', () => {
  const names = Object.keys(ROUTES).sort();
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    names,
  );
  expect(Object.keys(server.services.handlers).sort()).toEqual(names);
});

test('outside /auth, every route refuses a call with no token or a wrong one', async () => {
  for (const operation of operations) {
    const { operationId, path, security } = operation;
    if (path.startsWith('/auth/') && security?.length === 0) continue;
    for (const headers of [
      {},
      { Authorization: `Bearer ${owner.refreshToken}` },
    ]) {
      const { status } = await server.stranger.send(
        operationId,
        inputFor(operation, ownIds[0]),
        headers,
      );
      expect(status, operationId).toBe(401);
    }
  }
});

test("no list or look-up shows anything of another account's", async () => {
  const other = await server.signUp();
  for (const operation of operations.filter(
    (each) => each.method === 'get' && !namesRecord(each),
  )) {
    const query = { ...inputFor(operation).query, patientKey };
    const { status, body } = await other.send(operation.operationId, { query });
    expect([401, 422, 500], operation.operationId).not.toContain(status);
    expect(JSON.stringify(body)).not.toMatch(
      new RegExp([SECRET, ...ownIds].join('|')),
    );
  }
});

test("on every route, another account's id is like one that never existed", async () => {
  const before = rowsOfOwner();
  // Devices mint ids, so these routes make the caller a record of their own.
  const creating = [
    'createVisit',
    'saveTemplate',
    'savePhrase',
    'saveDictation',
    'openTake',
  ];
  const prober = await server.signUp();

  for (const operation of operations.filter(namesRecord)) {
    const { operationId } = operation;
    const creates = creating.includes(operationId);
    const other = creates ? await server.signUp() : prober;
    for (const [index, id] of ownIds.entries()) {
      const input = inputFor(operation, id);
      if (creates) input.body.trigger = `own${index}`;
      const { status, body } = await other.send(operationId, input);
      expect
        .soft(status, `${operationId}: ${body.error?.message}`)
        .toBe(creates ? 200 : 404);
      expect(JSON.stringify(body), operationId).not.toContain(SECRET);
    }
  }
  expect(rowsOfOwner()).toEqual(before);
});
