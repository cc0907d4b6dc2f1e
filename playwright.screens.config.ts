import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screens',
  testMatch: '*.ts',
  workers: 3,
  use: { actionTimeout: 20_000 },
});
