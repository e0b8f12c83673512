export { expect } from '@playwright/test';
export { openApp, waitUntilKeptOffline } from './app';
export { test } from './fixtures';
export { checkScreen, docsImage } from './screens';
