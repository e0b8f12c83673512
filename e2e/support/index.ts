export { expect } from '@playwright/test';
export { openApp, waitUntilKeptOffline } from './app';
export { test } from './fixtures';
export { checkScreen, docsImage } from './screens';
export { button, downloaded, field, shown } from './finders';
