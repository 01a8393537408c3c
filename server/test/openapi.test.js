import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { loadRoutes } from '../features/index.js';
import { client, startTestServer } from './support/index.js';

test('the served OpenAPI document is valid, and describes every route with its fields', async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const document = await client(server).get('/openapi.json');
  assert.deepEqual(await new Validator().validate(structuredClone(document)), { valid: true });

  const documented = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  const served = (await loadRoutes()).map(({ method, path }) => `${method.toLowerCase()} ${path}`);
  assert.deepEqual(documented.sort(), served.sort());

  const { schema } = document.paths['/auth/login'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email', 'password']);
  assert.deepEqual(document.paths['/lots'].post.security, [{ bearer: [] }]);
});
