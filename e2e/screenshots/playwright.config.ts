import { defineConfig } from '@playwright/test';
import { createConfig } from '../support/config';

const config = createConfig({ isSeeded: true });
const { launchOptions } = config.use;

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
    {
      name: 'large-text',
      testIgnore: 'states.screens.ts',
      use: {
        viewport: { width: 360, height: 800 },
        // The preview derives its font scale from the browser's default font size of 16.
        launchOptions: { ...launchOptions, args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'] },
      },
    },
  ],
});
