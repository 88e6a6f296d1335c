import { defineConfig } from '@playwright/test';
import { createConfig } from '../support/config';

const config = createConfig({ isSeeded: true });

export default defineConfig({
  ...config,
  timeout: 400_000,
  testMatch: '*.screens.ts',
  projects: [
    { name: 'light' },
    {
      name: 'dark-hindi',
      testIgnore: 'states.screens.ts',
      use: { colorScheme: 'dark', locale: 'hi-IN', viewport: { width: 320, height: 700 } },
    },
  ],
});
