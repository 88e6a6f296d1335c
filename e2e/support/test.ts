import { test as base, type BrowserContext, type ConsoleMessage, expect } from '@playwright/test';
import { Phone } from './Phone';
import type { User } from './api';
import { API_URL } from './config';

interface Fixtures {
  /** Opens a new phone: freshly installed, or signed in as `user` with `orgId` active. */
  openPhone(user?: User, orgId?: string): Promise<Phone>;
  /** Matches the console error that a test provokes. */
  expectedConsoleError: RegExp | null;
}

// The web build of @gorhom/bottom-sheet logs this for every text input in a sheet. Its native build does not.
const SHEET_INPUT_WARNING = 'could not find scrollable ref!';

/** True for a console warning or error, except Chromium's own log of a failed API request, which tests provoke. */
function isUnexpectedMessage(message: ConsoleMessage): boolean {
  const text = message.text();
  const isRequestLog = text.startsWith('Failed to load resource') && message.location().url.startsWith(API_URL);
  return ['warning', 'error'].includes(message.type()) && !isRequestLog && text !== SHEET_INPUT_WARNING;
}

/** Runs in the page at every load, and writes only at the first. `storageState` would cost a second page per phone. */
function storeSessionOnce({ token, session }: { token: string; session: string }): void {
  if (!sessionStorage.getItem('isSessionStored')) {
    sessionStorage.setItem('isSessionStored', 'true');
    localStorage.setItem('keychain/token', token);
    localStorage.setItem('storage/session', session);
  }
}

export const test = base.extend<Fixtures>({
  expectedConsoleError: [null, { option: true }],
  openPhone: async ({ browser, expectedConsoleError }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    const consoleMessages: ConsoleMessage[] = [];
    await provide(async (user, orgId) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      page.on('console', message => consoleMessages.push(message));
      if (user) {
        const session = JSON.stringify({ userId: user.id, activeOrgId: orgId ?? null });
        await page.addInitScript(storeSessionOnce, { token: user.token, session });
      }
      await page.goto('/');
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
    const texts = consoleMessages.filter(isUnexpectedMessage).map(message => message.text());
    expect(texts.filter(text => !expectedConsoleError?.test(text))).toEqual([]);
  },
});

export { expect };
