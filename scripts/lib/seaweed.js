import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findProgram } from './programs.js';
import { freePorts, removeFolder, scratchFolder, startService } from './services.js';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

export const findSeaweed = () => findProgram('weed');

/** A throwaway S3 store on loopback that checks signatures. `settings` point a server at its one bucket. */
export async function startSeaweed() {
  const folder = scratchFolder('s3');
  const ports = await freePorts(PORT_FLAGS.length);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'List', 'Write'],
  };
  const identities = path.join(folder, 'identities.json');
  fs.writeFileSync(identities, JSON.stringify({ identities: [identity] }));

  const bucket = `http://127.0.0.1:${ports[0]}/lotwarden`;
  const client = new AwsClient({ accessKeyId: accessKey, secretAccessKey: secretKey, service: 's3', retries: 0 });
  const call = async (method, url, body) => (await client.fetch(url, { method, body })).ok;
  const flags = [
    ...[
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.electionTimeout=1s',
      `-dir=${folder}`,
    ],
    ...['-master.volumeSizeLimitMB=16', '-volume.max=50', '-volume.minFreeSpace=0'],
    ...['-s3', `-s3.config=${identities}`, '-s3.port.iceberg=0'],
    ...['s3', 'filer'].map((part) => `-${part}.localSocket=${path.join(folder, part)}.sock`),
    ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ];
  const service = await startService(findSeaweed(), ['server', ...flags], {
    cwd: folder,
    // The store answers before it has room for files.
    async isReady() {
      await call('PUT', bucket);
      return (await call('PUT', `${bucket}/probe`, randomBytes(100_000))) && call('DELETE', `${bucket}/probe`);
    },
  });

  return {
    settings: { S3_URL: bucket, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    async stop() {
      await service.stop();
      removeFolder(folder);
    },
  };
}
