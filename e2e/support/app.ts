import type { Session } from '@hunting/core/accounts';
import type { Page } from '@playwright/test';

interface Start {
  /** Signs this account in first. By default, whoever was. */
  as?: Session;
  /** Such as `/app/more/offers`. */
  path?: string;
  /** Shows Welcome, as a first visit does. */
  firstRun?: boolean;
}

export async function openApp(
  page: Page,
  { as, path = '/', firstRun }: Start = {},
) {
  const stored = {
    ...(!firstRun && { 'public/preferences/welcome-seen': { value: true } }),
    ...(as && {
      profile: as.profile,
      token: { accountId: as.profile.id, token: as.token },
    }),
  };
  // Any small file of the same origin gives access to the app's storage.
  await page.goto('/keep-offline.js');
  await page.evaluate((entries) => {
    for (const [key, value] of entries)
      localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(stored));
  await page.goto(path);
}

/** After this, the page can be reloaded with no connection. */
export async function waitUntilKeptOffline(page: Page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
}
