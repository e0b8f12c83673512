import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { findClipped, restoreText, scaleText } from './layout';

const ROOT = path.resolve(import.meta.dirname, '../..');
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE = { timeout: 8000 };

/** Hidden screens, toasts on their way out, and what a map draws past its edge. */
const NOT_LAID_OUT = [
  '[aria-hidden="true"]',
  '[inert]',
  '[data-testid="toastAnimatedContainer"]',
  '.leaflet-pane',
  '.pdfViewer',
];

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) =>
        [id, any[0]?.message, html.replace(/ (class|style)="[^"]*"/g, '')]
          .join(' | ')
          .slice(0, 400),
      ),
    );
}

const savePicture = (page: Page, name: string) =>
  page.screenshot({
    path: path.join(ROOT, `test-results/screens/${name}.png`),
  });

/**
 * Asserts that axe finds nothing serious, and that nothing is cut off at 320 px
 * or at 200% text. Saves a picture of each state in test-results/screens.
 * Faults are retried for a while, since a sheet may still be sliding in.
 */
export async function checkScreen(
  page: Page,
  name: string,
  { ignore = [] }: { ignore?: string[] } = {},
) {
  const ignored = [...NOT_LAID_OUT, ...ignore].join(',');
  const soft = expect.configure({ soft: true });
  const expectNothingCut = (state: string) =>
    soft
      .poll(() => page.evaluate(findClipped, ignored), {
        ...SETTLE,
        message: `${name} ${state}`,
      })
      .toEqual([]);
  const usualSize = page.viewportSize();

  await expectNothingCut('at its usual size');
  let faults = await seriousFaults(page);
  for (let retry = 0; retry < 3 && faults.length > 0; retry += 1) {
    faults = await seriousFaults(page);
  }
  soft(faults, `${name}: axe`).toEqual([]);
  await savePicture(page, name);

  await page.evaluate(scaleText, 2);
  await expectNothingCut('at 200% text');
  await savePicture(page, `${name}.large-text`);
  await page.evaluate(restoreText);

  await page.setViewportSize(SMALL_PHONE);
  await expectNothingCut('at 320 px');
  await savePicture(page, `${name}.320`);
  await page.setViewportSize(usualSize);
}

/** Redraws docs/images/<name>.png, only when `DOCS_IMAGES` is set. */
export async function docsImage(page: Page, name: string) {
  if (!process.env.DOCS_IMAGES) return;
  await expect(
    page.locator('.leaflet-pane canvas:not([data-painted]):visible'),
  ).toHaveCount(0);
  const picture = await sharp(await page.screenshot({ animations: 'disabled' }))
    .png({ palette: true })
    .toBuffer();
  const file = path.join(ROOT, `docs/images/${name}.png`);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, picture);
}
