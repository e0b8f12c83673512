import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) =>
      folders.map((folder) => path.join(folder, name)),
    ).find((file) => existsSync(file));
  if (!found) {
    throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  }
  return found;
}

/** Launch options for the installed Chromium, which may reach only this machine. */
export const chromiumOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Madrid',
};
