import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import { removeFolder, scratchFolder } from '../../scripts/lib/services.js';
import { webApps } from '../http/webApps.js';

const APP_SCRIPT = `_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const BUILT = {
  'mobile/dist/index.html': 'staff page',
  [`mobile/dist/${APP_SCRIPT}`]: 'staff script',
  [`mobile/dist/${APP_SCRIPT}.br`]: brotliCompressSync('staff script'),
  'mobile/dist/favicon.ico': 'icon',
  'client/dist/index.html': 'portal page',
  'client/dist/assets/index-Ab3_x9Qz.js': 'portal script',
};

async function serve(t, files, settings = {}) {
  const root = scratchFolder('web');
  for (const [name, content] of Object.entries(files)) {
    fs.mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    fs.writeFileSync(path.join(root, name), content);
  }
  const server = express().use(webApps({ settings }, root)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close().closeAllConnections();
    removeFolder(root);
  });
  return (address) =>
    fetch(`http://127.0.0.1:${server.address().port}${address}`, { headers: { 'accept-encoding': 'br' } });
}

test('every screen address gives its page, which is never cached', async (t) => {
  const get = await serve(t, BUILT);
  const pages = {
    '/': 'staff page',
    '/app': 'staff page',
    '/app/invite?token=a.b': 'staff page',
    '/p/harbour/pay': 'portal page',
  };
  for (const [address, text] of Object.entries(pages)) {
    const reply = await get(address);
    assert.equal(await reply.text(), text);
    assert.equal(reply.headers.get('cache-control'), 'no-cache');
    assert.match(reply.headers.get('content-security-policy'), /default-src 'self'.*frame-ancestors 'none'/);
  }
});

test('hashed files come compressed and are cached for good; one of an older build is not found', async (t) => {
  const get = await serve(t, BUILT);
  const script = await get(`/app/${APP_SCRIPT}`);
  assert.equal(await script.text(), 'staff script');
  assert.equal(script.headers.get('content-encoding'), 'br');
  assert.match(script.headers.get('cache-control'), /immutable/);
  assert.match((await get('/portal-assets/assets/index-Ab3_x9Qz.js')).headers.get('cache-control'), /immutable/);
  assert.equal((await get('/app/favicon.ico')).headers.get('cache-control'), 'no-cache');
  assert.equal((await get('/app/_expo/static/js/web/index-old.js')).status, 404);
});

test('only a server published over HTTPS insists on HTTPS', async (t) => {
  const trial = await (await serve(t, BUILT))('/app');
  assert.equal(trial.headers.get('strict-transport-security'), null);
  assert.doesNotMatch(trial.headers.get('content-security-policy'), /upgrade-insecure-requests/);
  const published = await (await serve(t, BUILT, { PUBLIC_URL: 'https://parking.example' }))('/app');
  assert.match(published.headers.get('strict-transport-security'), /max-age/);
});

test('a missing build says what to run', async (t) => {
  const get = await serve(t, {});
  for (const address of ['/app', '/p/harbour']) {
    const reply = await get(address);
    assert.equal(reply.status, 503);
    assert.match(await reply.text(), /npm run build/);
  }
});
