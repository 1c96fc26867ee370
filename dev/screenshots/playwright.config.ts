import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  use: {
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    deviceScaleFactor: 2,
  },
  projects: [
    { name: 'screens', testMatch: 'screens.spec.ts' },
    { name: 'readme', testMatch: 'readme.spec.ts', dependencies: ['screens'] },
  ],
});
