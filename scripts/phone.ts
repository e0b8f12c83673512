import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { APP, runExpo } from './lib/expo';

const DEFAULT_PORT = '3000';

/** This computer on the local network, since a phone's `localhost` is the phone. */
function localServerAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!address) {
    console.error(
      'This computer is on no network that a phone could reach. Join one, or set API_URL.',
    );
    process.exit(1);
  }
  return `http://${address}:${process.env.PORT ?? DEFAULT_PORT}`;
}

async function answers(apiUrl: string): Promise<boolean> {
  const reply = await fetch(new URL('/health', apiUrl), {
    signal: AbortSignal.timeout(3000),
  }).catch(() => null);
  return reply?.ok ?? false;
}

const settingsFile = path.join(APP, '.env');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

const apiUrl = process.env.API_URL || localServerAddress();
console.log(`The app will use the server at ${apiUrl}`);
if (!(await answers(apiUrl))) {
  console.warn(
    'Nothing answers there yet. For a demo that phones can reach, run: HOST=0.0.0.0 npm start',
  );
}

runExpo(['start', '--dev-client', ...process.argv.slice(2)], {
  env: { API_URL: apiUrl },
  stdio: 'inherit',
});
