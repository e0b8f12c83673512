import type { Point } from '@hunting/core/geometry';
import { expect, type Page } from '@playwright/test';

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
