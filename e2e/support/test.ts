import { test as base, type BrowserContext, expect } from '@playwright/test';
import { Phone } from './Phone';
import type { User } from './api';

interface Fixtures {
  /** Opens a new phone: freshly installed, or signed in as `user` with `orgId` active. */
  openPhone(user?: User, orgId?: string): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, orgId) => {
      const session = user && [
        { name: 'keychain/token', value: user.token },
        { name: 'storage/session', value: JSON.stringify({ userId: user.id, activeOrgId: orgId ?? null }) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage: session ?? [] }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto('/');
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
