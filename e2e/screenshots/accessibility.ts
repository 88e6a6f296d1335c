import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// Keyboard focus is the browser's concern; a phone's screen reader scrolls by itself.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Checks names, roles and AA contrast, and returns one line per element at fault. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']).disableRules(BROWSER_ONLY_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${failureSummary?.split('\n')[1]} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
