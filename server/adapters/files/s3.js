import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { checked, isKey } from './keys.js';

const DEADLINE_MS = 60_000;

const textsOf = (xml, tag) => [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map((match) => match[1]);

/** `S3_URL` is the bucket's own address, with its name in the host or in the path. */
export function createS3Store(settings) {
  const bucket = settings.S3_URL.replace(/\/+$/, '');
  const client = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION ?? 'us-east-1',
    service: 's3',
    retries: 2,
  });

  async function call(method, path, init) {
    const reply = await client.fetch(bucket + path, { method, signal: AbortSignal.timeout(DEADLINE_MS), ...init });
    if (reply.ok) return reply;
    const [reason = `status ${reply.status}`] = textsOf(await reply.text(), 'Code');
    throw Object.assign(new Error(`The file store refused a ${method}: ${reason}.`), { reason });
  }

  // A missing bucket is a 404 too, but it is a fault and must not read as a missing file.
  const nullIfMissing = (error) => (error.reason === 'NoSuchKey' ? null : Promise.reject(error));

  return {
    async put(key, buffer) {
      // With the digest signed, the store itself refuses a body that was cut short or changed on the way.
      const headers = { 'X-Amz-Content-Sha256': createHash('sha256').update(buffer).digest('hex') };
      await (await call('PUT', `/${checked(key)}`, { body: buffer, headers })).arrayBuffer();
    },
    async get(key) {
      const reply = await call('GET', `/${checked(key)}`).catch(nullIfMissing);
      return reply && Readable.fromWeb(reply.body);
    },
    async remove(key) {
      await call('DELETE', `/${checked(key)}`).catch(nullIfMissing);
    },
    async *list() {
      const query = new URLSearchParams({ 'list-type': '2' });
      for (;;) {
        const page = await (await call('GET', `?${query}`)).text();
        // Our keys hold nothing that XML escapes, so they need no decoding.
        yield* textsOf(page, 'Key').filter(isKey);
        const [next] = textsOf(page, 'NextContinuationToken');
        if (!next) return;
        query.set('continuation-token', next);
      }
    },
  };
}
