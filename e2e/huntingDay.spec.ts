import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoGrounds } from '../server/src/demo/groundShapes';
import { newEmail, STAFF_EMAIL } from '../testing/client';
import { freePort } from '../testing/freePort';
import { jpegFile } from '../testing/photoFixtures';
import { startServerProcess } from '../testing/standIn';
import { button, expect, field, shown, test } from './support';
import { chooseGround, standAt } from './support/map';

const [ground] = demoGrounds;
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function signIn(page, url, email) {
  await page.goto(url);
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  const [code] = /\d{6}/.exec(await page.getByText(/Your code is/).innerText());
  await field(page, 'Sign-in code').pressSequentially(code);
}

test.use({ permissions: ['geolocation'] });

test('a hunting day on the demo, from the first sign-in to a restart of the server', async ({
  page,
  newPhone,
}) => {
  test.slow();
  const settings = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'hunting-day-')),
    PORT: String(await freePort()),
  };
  let demo = await startServerProcess(['demo'], settings);
  const email = newEmail();
  try {
    await test.step('a newcomer asks for verification', async () => {
      await standAt(page, ground.inside);
      await signIn(page, demo.url, email);
      await field(page, 'Full name').fill('Test Newcomer');
      await field(page, 'Licence number').fill('T-555');
      await field(page, 'National ID').fill('00000000T');
      await button(page, 'Send for verification').click();
      await expect(tab(page, 'Map, members only')).toBeVisible();
    });

    await test.step("the demo's staff approve", async () => {
      const desk = await newPhone();
      await signIn(desk, demo.url, STAFF_EMAIL);
      await tab(desk, 'More').click();
      await button(desk, 'Staff console').click();
      await button(desk, 'Pending verifications').click();
      await desk.getByRole('button', { name: 'Test Newcomer' }).click();
      await desk.getByLabel('Membership valid until').fill('2099-12-31');
      await button(desk, 'Approve').click();
      await expect(desk.getByText('Membership approved')).toBeVisible();
    });

    await test.step('the member picks a ground and saves a marker', async () => {
      await page.reload();
      await tab(page, 'Map').click();
      await chooseGround(page, ground.name);
      await expect(page.getByTestId('banner')).toContainText(
        `Inside ${ground.name}`,
      );
      await button(page, 'Mark or report').click();
      await button(page, 'Mark here').click();
      await button(page, /^Type:/).click();
      await page.getByRole('radio', { name: 'Feeder' }).click();
      await field(page, 'Name').fill('Oak feeder');
      await button(page, 'Save').click();
      await expect(button(page, 'Feeder: Oak feeder')).toBeVisible();
    });

    await test.step('and reports an incident with a photo', async () => {
      await button(page, 'Mark or report').click();
      await button(page, 'Report incident').click();
      await page.getByRole('radio', { name: 'Damaged infrastructure' }).click();
      await field(page, 'Description').fill('The gate is off its hinges.');
      await button(page, 'Add photo').click();
      const chooser = page.waitForEvent('filechooser');
      await button(page, 'Gallery').click();
      const { name, bytes } = await jpegFile();
      await (
        await chooser
      ).setFiles({ name, mimeType: 'image/jpeg', buffer: bytes });
      await expect(button(page, 'Photo 1 of 1')).toBeVisible();
      await button(page, 'Submit').click();
      await expect(shown(page, 'Submitted')).toBeVisible();
    });

    await test.step('after a restart, a second phone finds it all', async () => {
      await demo.stop();
      demo = await startServerProcess(['demo'], settings);
      const phone = await newPhone();
      await signIn(phone, demo.url, email);
      await tab(phone, 'Map').click();
      await chooseGround(phone, ground.name);
      await expect(button(phone, 'Feeder: Oak feeder')).toBeAttached();
      await tab(phone, 'More').click();
      await button(phone, 'My incidents').click();
      await shown(phone, 'The gate is off its hinges.').click();
      await expect(
        button(phone, 'Photo 1 of 1').locator('img').first(),
      ).toHaveJSProperty('naturalHeight', 48);
    });
  } finally {
    await demo.stop();
    await rm(settings.DATA_DIR, { recursive: true });
  }
});
