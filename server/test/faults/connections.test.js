import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createFiles } from '../../adapters/files/index.js';
import { eventually, form, image } from '../support/index.js';
import { folderFor, healthOf, startServerProcess } from './support/serverProcess.js';
import { operatorAtWork } from './support/work.js';

/** Sends half of a photo, once the server has taken up the request. */
async function beginUpload(url, token, photo) {
  const encoded = new Response(form({ photo }));
  const body = Buffer.from(await encoded.arrayBuffer());
  const request = http.request(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encoded.headers.get('content-type'),
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const half = body.length >> 1;
  await new Promise((resolve) => request.write(body.subarray(0, half), resolve));
  return {
    cut: () => request.on('error', () => {}).destroy(),
    finish: async () => (await once(request.end(body.subarray(half)), 'response'))[0],
  };
}

async function ticketOnNewServer(t) {
  const server = await startServerProcess(t, { TMPDIR: folderFor('uploads') });
  const { admin, token, draft } = await operatorAtWork(server);
  const { id } = await admin.post('/violations', draft());
  const photoIds = async () => (await admin.get(`/violations/${id}`)).photos.map((photo) => photo.id);
  return { server, admin, token, photoIds, path: `/violations/${id}/photos` };
}

test('an upload cut short leaves nothing behind, and can be sent again', async (t) => {
  const { server, admin, token, photoIds, path } = await ticketOnNewServer(t);
  const photo = await image(900, 900);
  for (let attempt = 0; attempt < 20; attempt += 1) (await beginUpload(server.url + path, token, photo)).cut();
  const halfAFile = photo.subarray(0, photo.length >> 1);
  await assert.rejects(admin.post(path, form({ photo: halfAFile })), { status: 400 });
  assert.deepEqual(await photoIds(), []);
  assert.deepEqual(await Readable.from(createFiles(server.env).list()).toArray(), []);

  const { id } = await admin.post(path, form({ photo }));
  assert.deepEqual(await photoIds(), [id]);
  await eventually(() => assert.deepEqual(fs.readdirSync(server.env.TMPDIR), []), 5000);
});

test('a sender that leaves before its photo is read leaves no file', async (t) => {
  const { server, admin, token, path } = await ticketOnNewServer(t);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
  for (let attempt = 0; attempt < 20; attempt += 1) {
    const request = http.request(server.url + path, { method: 'POST', headers }).on('error', () => {});
    await new Promise((resolve) => request.write('--x\r\n', resolve));
    request.destroy();
  }
  await admin.post(path, form({ photo: await image() }), 201);
  await eventually(() => assert.deepEqual(fs.readdirSync(server.env.TMPDIR), []), 5000);
});

test('a stop signal lets a request in progress finish, then ends the process cleanly', async (t) => {
  const { server, token, photoIds, path } = await ticketOnNewServer(t);
  const upload = await beginUpload(server.url + path, token, await image(900, 900));
  const exitCode = server.stop('SIGTERM');
  await eventually(async () => assert.notEqual(await healthOf(server.url).catch(() => 'closed'), 200));

  const reply = await upload.finish();
  assert.equal(reply.statusCode, 201);
  const { id } = await json(reply);
  assert.equal(await exitCode, 0);
  await server.startAgain();
  assert.deepEqual(await photoIds(), [id]);
});
