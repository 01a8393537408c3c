import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formOf } from '../../cli/demo/apiClient.js';
import { image } from '../support/index.js';
import { ENGINES, startServerProcess } from './support/serverProcess.js';
import { operatorAtWork } from './support/work.js';

const ODD_TEXT = ['', ' ', 'a\0b', '\ud800', "O'Neil %_\\", '__proto__', 'x'.repeat(5000)];
const ODD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'];
const odd = fc.oneof(
  fc.constantFrom(...ODD_TEXT, ...ODD_TIMES, null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);
const mostly = (usual) => fc.oneof({ arbitrary: usual, weight: 5 }, odd);

/** Values that mostly fit a schema and name real records, so that the odd ones reach the database. */
function valuesFor(schema, known, name) {
  if (Object.hasOwn(known, name)) return mostly(fc.constant(known[name]));
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => valuesFor(option, known)));
  if (schema.enum) return mostly(fc.constantFrom(...schema.enum));
  if (schema.items) return mostly(fc.array(valuesFor(schema.items, known), { maxLength: 3 }));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [key, valuesFor(field, known, key)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  const byFormat = { uuid: fc.uuid({ version: 4 }), 'date-time': fc.constant(new Date().toISOString()) };
  const byType = { integer: fc.nat(90), number: fc.nat(90), boolean: fc.boolean() };
  return mostly(byFormat[schema.format] ?? byType[schema.type] ?? fc.constant('ABC123'));
}

function bodiesFor([type, { schema }], known, photo) {
  const values = valuesFor(schema, known);
  const typed = (body) => ({ body, type });
  const wellFormed =
    type === 'multipart/form-data'
      ? values.map((fields) => ({ body: formOf({ ...fields, ...('photo' in fields && { photo }) }) }))
      : mostly(values).map((value) => typed(JSON.stringify(value)));
  return fc.oneof({ arbitrary: wellFormed, weight: 8 }, fc.uint8Array().map(typed), fc.constant({}));
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

for (const engine of ENGINES) {
  test(`generated bad input to every documented route gives no 5xx on ${engine.name}`, engine.options, async (t) => {
    const server = await startServerProcess(t, await engine.emptyDatabase(t));
    const document = await (await fetch(`${server.url}/openapi.json`)).json();

    const operator = await operatorAtWork(server);
    const { client_uuid: _once, ...ticket } = operator.draft();
    const violation = await operator.admin.post('/violations', operator.draft());
    const user = await operator.addUser('officer');
    const ids = { lots: ticket.lot_id, shifts: ticket.shift_id, violations: violation.id, users: user.id };
    const photo = new Blob([await image()]);

    for (const [path, operations] of Object.entries(document.paths)) {
      const known = {
        ...ticket,
        slug: operator.slug,
        ...(path.includes('{id}') && { id: ids[path.split('/')[1]] ?? user.id }),
      };
      for (const [method, { parameters, requestBody }] of Object.entries(operations)) {
        const given = (place) => {
          const here = parameters.filter((parameter) => parameter.in === place);
          const properties = Object.fromEntries(here.map(({ name, schema }) => [name, schema]));
          return valuesFor({ properties, required: here.filter((p) => p.required).map(({ name }) => name) }, known);
        };
        const bodies = requestBody ? bodiesFor(Object.entries(requestBody.content)[0], known, photo) : fc.constant({});
        const noFault = fc.asyncProperty(
          given('path'),
          given('query'),
          bodies,
          async (params, query, { body, type }) => {
            const url = new URL(
              server.url + path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(asText(params[name]))),
            );
            for (const [name, value] of Object.entries(query)) url.searchParams.set(name, asText(value));
            const headers = { authorization: `Bearer ${operator.token}`, ...(type && { 'content-type': type }) };
            const reply = await fetch(url, { method: method.toUpperCase(), headers, body, redirect: 'manual' });
            const text = await reply.text();
            assert.ok(reply.status < 500, `${reply.status} ${text}\n${server.output().slice(-1500)}`);
          },
        );
        await t.test(`${method} ${path}`, () => fc.assert(noFault, { seed: 8, numRuns: 40 }));
      }
    }
  });
}
