import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { freePort } from './freePort';

const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test/secret' };

/** A SeaweedFS (`weed` on the PATH) with one bucket, on loopback. It keeps its data between starts. */
export async function startBucket() {
  const folder = mkdtempSync(join(tmpdir(), 'seaweedfs-'));
  const options = [
    'server',
    '-s3',
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=40',
    '-volume.preStopSeconds=0',
    '-s3.port.iceberg=0',
  ];
  const ports: Record<string, number> = {};
  for (const name of ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ])) {
    ports[name] = await freePort();
    options.push(`-${name}=${ports[name]}`);
  }
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials,
    maxAttempts: 1,
  });
  let weed: ChildProcess;

  async function start() {
    weed = spawn('weed', options, {
      cwd: folder,
      stdio: 'ignore',
      env: {
        ...process.env,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    });
    await once(weed, 'spawn');
    for (let tries = 0; ; tries += 1) {
      try {
        await client
          .headBucket({ Bucket: 'federation' })
          .catch(() => client.createBucket({ Bucket: 'federation' }));
        await client.putObject({
          Bucket: 'federation',
          Key: 'not-ours.txt',
          Body: 'Kept by somebody else. '.repeat(100),
        });
        return;
      } catch (error) {
        if (tries > 240) throw error;
        await sleep(500);
      }
    }
  }

  async function stop() {
    if (weed.exitCode === null && weed.kill('SIGKILL'))
      await once(weed, 'exit');
  }

  await start();
  const url = new URL('/federation', endpoint);
  url.username = credentials.accessKeyId;
  url.password = encodeURIComponent(credentials.secretAccessKey);
  return {
    url: url.href,
    client,
    start,
    stop,
    async remove() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}
