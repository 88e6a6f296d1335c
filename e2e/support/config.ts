import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

// E2E_PORT moves a run to other ports, so that several can run at once.
const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5280);
const API_PORT = PREVIEW_PORT + 1;

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

// Chromium reads only the last --disable-features, so this list replaces Playwright's and repeats what applies here.
const DISABLED_FEATURES = [
  // Renderer processes that no test uses. They cost about 1 CPU second per browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Playwright's defaults for deterministic navigation, routing and context disposal.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  // Playwright's defaults that prevent requests to other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Runs against a build of the preview and the real server, on a database that is dropped afterwards. */
export function createConfig({ isSeeded }: { isSeeded: boolean }): PlaywrightTestConfig {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', `preview-${PREVIEW_PORT}`);
  const shared = {
    cwd: ROOT_DIRECTORY,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  } as const;
  return {
    outputDir: path.join(ROOT_DIRECTORY, 'build', 'e2e-results'),
    fullyParallel: true,
    workers: Number(process.env.E2E_WORKERS ?? 2),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      locale: 'en-IN',
      timezoneId: 'Asia/Kolkata',
      reducedMotion: 'reduce',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`],
      },
    },
    webServer: [
      {
        ...shared,
        command: `poetry -C server run python -m dev serve-disposable ${API_PORT} ${isSeeded ? '--seed' : ''}`,
        url: `${API_URL}/dev/sms`,
        // A server that is already running on the port saves the start-up and the seed on repeated runs.
        reuseExistingServer: !process.env.CI,
      },
      {
        ...shared,
        command: [
          `npx vite build --logLevel error --outDir "${outputDirectory}"`,
          `npx vite preview --outDir "${outputDirectory}" --port ${PREVIEW_PORT}`,
        ].join(' && '),
        env: { API_PORT: String(API_PORT) },
        url: PREVIEW_URL,
      },
    ],
  };
}
