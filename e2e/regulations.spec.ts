import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  makePdf,
  publishPdf,
  publishVersion,
  uniqueWord,
} from '../testing/pdfFixtures';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';

const LIBRARY = '/app/more/regulations';
const ORDER = 'Sample order for this season';

const opener = (page: Page, title: string) =>
  button(page, new RegExp(`^${title}`));

const card = (page: Page, title: string) =>
  page.getByTestId(/^document-/).filter({ hasText: title });

async function save(page: Page, title: string) {
  await button(page, `Save offline: ${title}`).click();
  await expect(card(page, title)).toContainText('Saved');
}

/** The page's text is there, and its canvas has ink on it. */
async function expectDrawn(page: Page, number: number, text: string) {
  const sheet = page.locator(`.pdfViewer .page[data-page-number="${number}"]`);
  await expect(sheet).toContainText(text);
  await expect(sheet).toBeInViewport({ ratio: 0.3 });
  await expect
    .poll(async () => {
      const drawn = await sheet
        .locator('canvas')
        .first()
        .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
      const { channels } = await sharp(
        Buffer.from(drawn.split(',')[1], 'base64'),
      ).stats();
      return channels[0].stdev;
    })
    .toBeGreaterThan(10);
}

test('acceptance check 9: a document saved offline displays in airplane mode, after a reload too', async ({
  page,
  context,
}) => {
  await openApp(page, { path: LIBRARY });
  await save(page, 'Sample Hunting Act');
  await waitUntilKeptOffline(page);
  await context.setOffline(true);
  await opener(page, 'Sample Hunting Act').click();
  await expectDrawn(page, 1, 'General provisions');

  await page.goto(LIBRARY);
  await expect(page.getByText(/^Offline, last updated/)).toBeVisible();
  await opener(page, 'Sample Hunting Act').click();
  await expectDrawn(page, 1, 'General provisions');
  await page.reload();
  await expectDrawn(page, 1, 'General provisions');
});

test('with no signal, a search leads to the paragraph', async ({
  page,
  context,
}) => {
  await openApp(page, { path: LIBRARY });
  await button(page, 'Read with no signal').click();
  await expect(button(page, 'Everything')).toContainText(
    /\d+ documents, \d+ KB/,
  );
  await checkScreen(page, 'regulations-save-sheet');
  await button(page, 'Everything').click();
  await expect(card(page, ORDER)).toContainText('Saved');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await checkScreen(page, 'regulations');
  await docsImage(page, 'regulations-library');

  await waitUntilKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await page.getByRole('searchbox').fill('BAG LIMIT');
  await expect(
    page.getByText(/searches inside your \d+ saved documents only/),
  ).toBeVisible();
  const hit = opener(page, `${ORDER} · Page 3`);
  await expect(hit).toContainText('The bag limit is two a day');
  await checkScreen(page, 'regulations-search');
  await docsImage(page, 'regulations-search');

  await hit.click();
  await expectDrawn(page, 3, 'Wild boar');
  await expect(page.getByText('2 of 2 pages')).toBeVisible();
  const marks = page.locator('[data-page-number="3"] mark');
  await expect(marks.first()).toBeInViewport();
  await expect(marks.first()).toHaveText('bag limit');
  await docsImage(page, 'regulations-viewer');
  await checkScreen(page, 'document-viewer');
  await button(page, 'Previous hit').click();
  await expectDrawn(page, 2, 'Red partridge');
  await button(page, 'Next hit').click();
  await button(page, 'Text view').click();
  await expect(page.getByText(/^Wild boar \(jabalí\)/)).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Article 6. Wild boar' }),
  ).toBeVisible();
  await checkScreen(page, 'document-text-view');
});

test('a hit in a table is one row with its headings, and so is the text view', async ({
  page,
}) => {
  await openApp(page, { path: LIBRARY });
  await page.getByRole('searchbox').fill('limit hare');
  const hit = opener(page, `${ORDER} · Page 2`);
  await expect(hit).toContainText(
    /Species: Hare · Opens: .* · Bag limit: 1 a day$/,
  );
  await checkScreen(page, 'regulations-table-hit');
  await hit.click();
  await expectDrawn(page, 2, 'Hare');
  await checkScreen(page, 'document-table-hit');
  await button(page, 'Text view').click();
  const row = page.getByTestId('table-row').filter({ hasText: 'Hare' });
  await expect(row).toBeInViewport();
  await expect(row.getByRole('listitem').last()).toHaveText('Bag limit1 a day');
  await checkScreen(page, 'document-table-text');
});

test('Find marks a phrase that is hyphenated over two lines, and closing it clears the marks', async ({
  page,
  staff,
}) => {
  const { id } = await publishPdf(staff, [
    'Cover',
    `${'Line\n'.repeat(50)}El plan cine-\ngético anual`,
  ]);
  const errors = [];
  page.on(
    'console',
    (line) => line.type() === 'error' && errors.push(line.text()),
  );
  await openApp(page, { path: `/app/more/document-viewer?id=${id}` });
  await button(page, /^Find/).click();
  await page.getByRole('searchbox').fill('plan cinegetico');
  const marks = page.locator('.pdfViewer mark');
  await expect(marks).toHaveText(['plan cine-', 'gético']);
  await expect(marks.first()).toBeInViewport();
  await button(page, /^Close/).click();
  await expect(marks).toHaveCount(0);
  await expect(page.locator('.pdfViewer')).toContainText('El plan cine-');
  expect(errors.join()).not.toContain('BackHandler');
});

test('contents, go to page, zoom, share, and reopening where one left off', async ({
  page,
}) => {
  await openApp(page, { path: LIBRARY });
  await opener(page, ORDER).click();
  await expectDrawn(page, 1, 'Scope');
  await button(page, 'Contents and bookmarks').click();
  await checkScreen(page, 'document-contents');
  await button(page, 'Article 8. Lead shot, Page 4').click();
  await expectDrawn(page, 4, 'Lead shot');
  await button(page, 'Page 4 of 4. Go to page').click();
  await page.getByRole('textbox', { name: 'Page number' }).fill('2');
  await checkScreen(page, 'document-go-to-page');
  await button(page, 'Go').click();
  await expectDrawn(page, 2, 'Woodcock');

  const width = async () =>
    (await page.locator('.pdfViewer .page').first().boundingBox()).width;
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);

  await button(page, 'Save, share and details').click();
  await checkScreen(page, 'document-details');
  const download = page.waitForEvent('download');
  await button(page, 'Share or print').click();
  expect((await download).suggestedFilename()).toBe(`${ORDER}.pdf`);

  await page.reload();
  await expectDrawn(page, 2, 'Woodcock');
  await expect(button(page, 'Page 2 of 4. Go to page')).toBeVisible();
});

test('the viewer warns of an older copy, a replaced document and one that is not on the phone', async ({
  page,
  context,
  staff,
}) => {
  const document = await publishPdf(staff, ['One a day'], {
    category: 'national_law',
  });
  await openApp(page, { path: LIBRARY });
  await save(page, document.title);
  await publishVersion(
    staff,
    document.id,
    ['Two a day'],
    'The limit has changed.',
  );
  await context.route(/\/file\?version=2/, (route) => route.abort());
  await page.reload();
  await expect(card(page, document.title)).toContainText('Update available');
  await checkScreen(page, 'regulations-update');
  await opener(page, document.title).click();
  await expect(
    page.getByText(/older version. The limit has changed/),
  ).toBeVisible();
  await expect(page.locator('.pdfViewer')).toContainText('One a day');
  await checkScreen(page, 'document-outdated');
  await staff.delete(`/documents/${document.id}`);

  await page.goto(LIBRARY);
  await page.getByRole('searchbox').fill('last season');
  await opener(page, 'Sample order for last season').first().click();
  await expect(page.getByText(`Replaced by “${ORDER}”.`)).toBeVisible();
  await expectDrawn(page, 1, 'Scope');
  await checkScreen(page, 'document-replaced');
  await context.setOffline(true);
  await button(page, 'Open the current one').click();
  await expect(
    page.getByText('This document is not on your phone'),
  ).toBeVisible();
  await checkScreen(page, 'document-not-saved');
});

test('staff upload a PDF, after a locked one is refused, and withdraw it', async ({
  page,
  staff,
}) => {
  const word = uniqueWord();
  async function choose(name: string, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, /^Choose a(nother)? PDF/).click();
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/pdf', buffer });
    await expect(page.getByText(name)).toBeVisible();
  }
  await openApp(page, { as: staff, path: '/app/more/staff-documents' });
  await expect(opener(page, 'Sample Hunting Act')).toBeVisible();
  await checkScreen(page, 'staff-documents');
  await button(page, 'Upload').click();
  await button(page, 'Publish').click();
  await expect(page.getByText('Choose the PDF to upload')).toBeVisible();
  await choose(
    `Decree_${word}.pdf`,
    await makePdf(['Text'], { userPassword: 'secret' }),
  );
  await button(page, /^Category/).click();
  await page.getByRole('radio', { name: 'National law' }).click();
  await button(page, 'Publish').click();
  await expect(page.getByText(/needs a password/).last()).toBeInViewport();
  await checkScreen(page, 'document-editor');

  await choose('open.pdf', await makePdf(['Text', 'Annex']));
  await button(page, 'Publish').click();
  await expect(opener(page, `Decree ${word}`)).toContainText('2 pages');
  await opener(page, `Decree ${word}`).click();
  await page.getByRole('switch', { name: 'Withdrawn' }).click();
  await checkScreen(page, 'document-editor-existing');
  await button(page, 'Save').click();
  await expect(opener(page, `Decree ${word}`)).toContainText('Withdrawn');

  await opener(page, `Decree ${word}`).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(opener(page, 'Sample Hunting Act')).toBeVisible();
  await expect(opener(page, `Decree ${word}`)).toHaveCount(0);
});
