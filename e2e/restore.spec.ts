import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { become, createPersona, signIn, staffOf } from '../testing/client';
import { freePort } from '../testing/freePort';
import { jpegFile } from '../testing/photoFixtures';
import { runCommand, startServerProcess } from '../testing/standIn';
import {
  button,
  checkScreen,
  expect,
  field,
  openApp,
  shown,
  test,
} from './support';
import { addPhotos } from './support/photos';

const HERE = { lat: 42.8, lon: -1.45 };

const inFolder = test.extend<{ folder: string }>({
  async folder({}, use) {
    const folder = await mkdtemp(join(tmpdir(), 'restore-'));
    await use(folder);
    await rm(folder, { recursive: true });
  },
  baseURL: async ({}, use) => use(`http://127.0.0.1:${await freePort()}`),
});

inFolder(
  'a restore loses a whole account, and its phone brings the records back',
  async ({ page, baseURL: url, folder }) => {
    test.slow();
    const at = (name) => ({
      DATA_DIR: join(folder, name),
      PORT: new URL(url).port,
    });
    const start = (name) => startServerProcess(['demo', '--empty'], at(name));
    const backup = join(folder, 'backup');
    let server = await start('lost');
    try {
      const staff = await staffOf(url);
      await runCommand(['backup', backup, '--demo'], at('lost'));

      const before = await createPersona(url, 'member');
      for (const name of ['Old blind', 'Old track'])
        await before.post('/markers', { ...HERE, type: 'blind', name });
      await openApp(page, {
        as: before,
        path: `/app/map/marker-editor?lat=${HERE.lat}&lon=${HERE.lon}`,
      });
      await button(page, /^Type/).click();
      await page.getByRole('radio', { name: 'Feeder' }).click();
      await field(page, 'Name').fill('Oak feeder');
      await addPhotos(page, (await jpegFile()).bytes);
      await button(page, 'Save').click();
      await expect(shown(page, 'Marker saved')).toBeVisible();
      await page.goto('/app/more/unsent');
      await expect(shown(page, 'Everything has been sent')).toBeVisible();
      await page.goto('/app/more/markers');
      await expect(shown(page, 'Old track')).toBeVisible();

      await server.stop();
      await runCommand(['restore', backup, '--demo'], at('restored'));
      server = await start('restored');
      const { email } = before.profile;
      const member = await become('member', await signIn(url, email), staff);

      await page.goto('/app/more/unsent');
      await button(page, 'Sign in').click();
      await field(page, 'E-mail address').fill(email);
      await button(page, 'Send code').click();
      const told = await page.getByText(/Your code is/).innerText();
      await field(page, 'Sign-in code').fill(/\d{6}/.exec(told)[0]);
      await expect(shown(page, 'Missing on the server')).toHaveCount(2);
      await checkScreen(page, 'unsent-after-restore');

      await button(page, 'Discard Old track').click();
      await button(page, 'Discard').click();
      await button(page, 'Send Old blind again').click();
      await expect(shown(page, 'Everything has been sent')).toBeVisible();
      const markers = await member.list('/markers');
      expect(
        markers.map((each) => [each.name, each.photo_paths.length]).sort(),
      ).toEqual([
        ['Oak feeder', 1],
        ['Old blind', 0],
      ]);
    } finally {
      await server.stop();
    }
  },
);
