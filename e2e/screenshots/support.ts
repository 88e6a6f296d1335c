import fs from 'node:fs';
import path from 'node:path';
import type { Route } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import accounts from '../../dev/test-accounts.json';
import type { Phone } from '../support/Phone';
import { authenticate, callApi, type User } from '../support/api';
import { API_URL } from '../support/config';
import { test as base, expect } from '../support/test';
import { findAccessibilityViolations } from './accessibility';
import { findClippedTexts } from './clippedText';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SETTLE_DELAY_MS = 400;
const UNAVAILABLE_RESPONSE = { status: 503, headers: { 'Access-Control-Allow-Origin': '*' } };

/** 40 characters. */
export const LONG_NAME = 'Lakshminarayana Venkatasubramanian Reddy';

interface Fixtures {
  /** The app's own texts in the project's language, for finding controls. */
  t: TFunction;
  /** Opens a phone that is signed in as a test account, in the seeded self-help group. */
  openSeededPhone(role: 'member' | 'admin'): Promise<Phone>;
  /** Saves build/screenshots/<project>/<name>.png once nothing is loading, or with `isLoading`, once something is. */
  capture(phone: Phone, name: string, options?: { isLoading?: boolean }): Promise<void>;
  /**
   * Restarts the app with an empty cache, calls `open`, and saves states/<name>-{loading,error,offline}.png while the
   * requests whose path matches `pattern` hang, then fail. Does nothing outside the light project.
   */
  captureStates(phone: Phone, name: string, pattern: RegExp, open: () => Promise<unknown>): Promise<void>;
}

export const test = base.extend<Fixtures>({
  t: async ({ locale }, provide) => {
    const directory = path.join(ROOT_DIRECTORY, 'src/i18n', locale.slice(0, 2));
    const fileNames = fs.readdirSync(directory).filter(name => name.endsWith('.json'));
    const translation = Object.fromEntries(
      fileNames.map(name => [path.parse(name).name, require(path.join(directory, name))]),
    );
    const options = { lng: locale, resources: { [locale]: { translation } }, interpolation: { escapeValue: false } };
    await provide(await createInstance().init(options));
  },
  openSeededPhone: async ({ openPhone }, provide) => {
    await provide(async role => {
      const user = await logInTestAccount(role === 'member' ? 'Sunita Devi' : 'Asha Jadhav');
      const { items } = await callApi(user, 'GET', '/me/memberships');
      return openPhone(user, items.find(item => item.organization.name.startsWith('Jyoti')).orgId);
    });
  },
  capture: async ({ locale: _locale }, provide, { project }) => {
    await provide(async ({ page }, name, { isLoading = false } = {}) => {
      await expect(async () => {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        expect(await page.getByRole('heading').or(page.getByRole('button')).count()).toBeGreaterThan(0);
        expect((await page.getByRole('progressbar').count()) > 0).toBe(isLoading);
      }).toPass({ intervals: [0], timeout: 30_000 });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'build/screenshots', project.name, `${name}.png`) });
      expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name}`).toEqual([]);
      if (project.name === 'large-text') {
        expect.soft(await findClippedTexts(page), `Clipped text in ${name}`).toEqual([]);
      }
    });
  },
  captureStates: async ({ capture }, provide, { project }) => {
    await provide(async (phone, name, pattern, open) => {
      if (project.name !== 'light') {
        return;
      }
      let failRequests: () => void;
      const failure = new Promise<void>(resolve => (failRequests = resolve));
      await interceptRequests(phone, pattern, route => failure.then(() => route.fulfill(UNAVAILABLE_RESPONSE)));
      await open();
      await capture(phone, `states/${name}-loading`, { isLoading: true });
      failRequests();
      await capture(phone, `states/${name}-error`);
      await phone.setAirplaneMode(true);
      await capture(phone, `states/${name}-offline`);
      await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
      await phone.setAirplaneMode(false);
    });
  },
});

const loggedInAccounts = new Map<string, User>();

/** Retries, because a phone has one code at a time and another worker may be using it. */
export async function logInTestAccount(name: string): Promise<User> {
  const { phone, password } = accounts.find(account => account.name === name);
  await expect(async () => {
    loggedInAccounts.set(name, loggedInAccounts.get(name) ?? (await authenticate('login', phone, password)));
  }).toPass();
  return loggedInAccounts.get(name);
}

/** Makes the requests whose path matches `pattern` hang or fail, and empties the cache, to show those states. */
export function breakRequests(phone: Phone, pattern: RegExp, mode: 'hang' | 'fail'): Promise<void> {
  return interceptRequests(phone, pattern, route => mode === 'fail' && route.fulfill(UNAVAILABLE_RESPONSE));
}

async function interceptRequests(phone: Phone, pattern: RegExp, handleRoute: (route: Route) => unknown): Promise<void> {
  await phone.page.unrouteAll();
  await phone.page.route(url => url.origin === API_URL && pattern.test(url.pathname), handleRoute);
  await phone.page.addInitScript(() =>
    Object.keys(localStorage).forEach(key => key.includes('cache:') && localStorage.removeItem(key)),
  );
  await phone.restart();
}

export { expect };
