import assert from 'node:assert/strict';
import path from 'node:path';
import { ROOT, tryExpo } from '../lib/expo';

export const WORK_FOLDER = path.join(ROOT, 'dist/native');

export const RELEASE_SETTINGS = {
  EXPO_NO_DOTENV: '1',
  API_URL: 'https://app.example.org',
  GOOGLE_MAPS_KEY: 'key-for-checks-only',
};

/** A release bundle must be refused, with the faulty setting named. */
export function checkReleaseGuards(): void {
  const faults = [
    [{ GOOGLE_MAPS_KEY: '' }, /GOOGLE_MAPS_KEY is required/],
    [{ API_URL: 'http://app.example.org' }, /API_URL must be an https/],
  ] as const;
  for (const [fault, message] of faults) {
    const { status, stderr } = tryExpo(
      ['export', '-p', 'android', '--output-dir', `${WORK_FOLDER}/refused`],
      { env: { ...RELEASE_SETTINGS, ...fault } },
    );
    assert.notEqual(status, 0, `Built with ${JSON.stringify(fault)}`);
    assert.match(stderr, message);
  }
}
