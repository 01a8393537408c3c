import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { eventually, form, image } from '../support/index.js';
import { folderFor, healthOf, SERVER_COMMAND, startServerProcess } from './support/serverProcess.js';
import { assertHoldsExactly, keepWorking, operatorAtWork, payInFull } from './support/work.js';

const DATA_DIR = folderFor('disk');

/** The small disk exists only in the command's own mount namespace, and goes away with it. */
const onSmallDisk = (command) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c', 'mount -t tmpfs -o size=32m tmpfs "$0" && exec "$@"'],
  DATA_DIR,
  ...command,
];

const [program, ...trial] = onSmallDisk(['true']);
const skip = spawnSync(program, trial).status !== 0 && 'this system lets no test mount a small disk of its own';

const ballastOf = (server) => `/proc/${server.pid()}/root${DATA_DIR}/ballast`;
const fillDisk = (server) =>
  assert.throws(() => fs.appendFileSync(ballastOf(server), Buffer.alloc(33 << 20)), { code: 'ENOSPC' });

test('a full disk refuses writes, keeps reads going, and needs no restart once there is room', { skip }, async (t) => {
  const server = await startServerProcess(t, { DATA_DIR }, onSmallDisk(SERVER_COMMAND));
  const operator = await operatorAtWork(server);
  const { admin } = operator;
  const violation = await admin.post('/violations', operator.draft());
  const upload = [`/violations/${violation.id}/photos`, form({ photo: await image() })];
  const work = keepWorking(operator, () => server);
  await work.advance(6);

  await eventually(async () => {
    fillDisk(server);
    assert.equal(await healthOf(server.url), 503);
  });
  fillDisk(server);
  await assert.rejects(admin.post(...upload), { status: 503 });
  const lookup = await admin.get(`/lookup?plate=${violation.plate}&state=CA&lot_id=${operator.lot.id}`);
  assert.equal(lookup.open_violations.count, 1);

  fs.rmSync(ballastOf(server));
  await eventually(async () => assert.equal(await healthOf(server.url), 200));
  await work.advance(6);
  const photo = await admin.post(...upload);
  await payInFull(server, violation);
  await assertHoldsExactly(server, operator.token, [...(await work.finish()), { ...violation, photo_id: photo.id }]);
});

test('a photo that finds the temporary folder full is to be sent again, and is not called bad', { skip }, async (t) => {
  const server = await startServerProcess(t, { TMPDIR: DATA_DIR }, onSmallDisk(SERVER_COMMAND));
  const { admin, draft } = await operatorAtWork(server);
  const { id } = await admin.post('/violations', draft());
  const upload = [`/violations/${id}/photos`, form({ photo: await image(900, 900) })];

  fillDisk(server);
  await admin.post(...upload, 503);
  fs.rmSync(ballastOf(server));
  await admin.post(...upload, 201);
});
