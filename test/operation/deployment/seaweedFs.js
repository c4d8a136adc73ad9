import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { S3 } from '@aws-sdk/client-s3';
import { createTemporaryDirectory, removeDirectory } from '@chalkline/backend/core/localFiles';
import { waitUntil } from '../../../backend/test/support/waitUntil.js';

const BUCKET_NAME = 'minutes';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);
const SERVER_ARGUMENTS = [
  'server',
  '-dir=.',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.volumeSizeLimitMB=64',
  '-volume.max=30',
  '-s3',
  '-s3.port.iceberg=0',
];

/** SeaweedFS cannot choose its own ports. */
async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => net.createServer());
  await Promise.all(servers.map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts `weed` from PATH on loopback, with one empty bucket. */
export async function startSeaweedFs() {
  const directory = await createTemporaryDirectory();
  const ports = await findFreePorts(PORT_FLAGS.length);
  const portArguments = PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`);
  const credentials = { accessKeyId: 'chalkline', secretAccessKey: randomUUID() };
  const child = spawn('weed', [...SERVER_ARGUMENTS, ...portArguments], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      TMPDIR: directory,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`weed exited with ${child.exitCode}`);
    return client.createBucket({ Bucket: BUCKET_NAME }).catch(() => null);
  });

  return {
    settings: {
      S3_BUCKET: BUCKET_NAME,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async countObjects(prefix) {
      return (await client.listObjectsV2({ Bucket: BUCKET_NAME, Prefix: prefix })).KeyCount ?? 0;
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await removeDirectory(directory);
    },
  };
}
