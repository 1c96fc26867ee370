import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  use: { permissions: ['clipboard-read', 'clipboard-write'], deviceScaleFactor: 2 },
});
