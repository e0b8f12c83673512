import { expect, type Page } from '@playwright/test';
import { button } from './finders';

/** To a form that has none yet. */
export async function addPhotos(page: Page, ...photos: Buffer[]) {
  await button(page, 'Add photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Gallery').click(),
  ]);
  await chooser.setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(
    button(page, `Photo ${photos.length} of ${photos.length}`),
  ).toBeVisible();
}
