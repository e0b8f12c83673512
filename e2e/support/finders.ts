import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Leaves out the screens further down the stack, which stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The text of the file that `start` makes the browser download. */
export async function downloaded(page: Page, start: () => Promise<unknown>) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    start(),
  ]);
  return readFile(await download.path(), 'utf8');
}
