import { defineConfig } from '@playwright/test';
import { createConfig } from './e2e/support/config';

export default defineConfig({ ...createConfig({ isSeeded: false }), testDir: 'e2e', testMatch: '*.spec.ts' });
