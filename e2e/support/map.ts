import type { Session } from '@hunting/core/accounts';
import type { Point } from '@hunting/core/geometry';
import { expect, type Page } from '@playwright/test';
import { demoGrounds } from '../../server/src/demo/groundShapes';
import { openApp } from './app';

export function standAt(page: Page, { lat, lon }: Point, accuracy = 6) {
  return page
    .context()
    .setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

export async function chooseGround(page: Page, name: string) {
  await page.getByRole('button', { name: /Choose a ground$/ }).click();
  await page.getByRole('radio', { name }).click();
  await expect(
    page.getByRole('button', { name: `${name}. Choose a ground` }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** For the manual's pictures, whose server has a basemap: a map draws only saved tiles. */
export async function saveTerrainForDocs(page: Page, as: Session) {
  if (!process.env.DOCS_IMAGES) return;
  await openApp(page, { as, path: '/app/map' });
  await chooseGround(page, demoGrounds[0].name);
  await page.getByRole('button', { name: 'Layers and offline map' }).click();
  await expect(page.getByText(/^The map of .* is on this phone/)).toBeVisible({
    timeout: 90_000,
  });
}
