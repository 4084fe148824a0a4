import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

// These need llama-server, so they are named apart from the tests that the usual run finds.
export default defineConfig({
  ...usual,
  testDir: '.',
  testMatch: '*.real.ts',
  webServer: { ...usual.webServer, cwd: '../..' },
});
