import type { Page } from '@playwright/test';

/** Returns each text that an ancestor cuts at its left or right edge, and each amount that ends in an ellipsis. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isCutByAncestor(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const { overflowX } = getComputedStyle(ancestor);
        if (overflowX === 'auto' || overflowX === 'scroll') {
          return false;
        }
        const box = ancestor.getBoundingClientRect();
        if (overflowX === 'hidden' && [box.left, box.right].some(edge => left + 1 < edge && edge < right - 1)) {
          return true;
        }
      }
      return false;
    }
    const isTruncatedAmount = (element: Element) =>
      /^[+−]?₹[\d,.]+$/.test(element.textContent) && element.scrollWidth > element.clientWidth;
    return [...document.querySelectorAll('[dir=auto]')]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(element => isCutByAncestor(element) || isTruncatedAmount(element))
      .map(element => element.textContent);
  });
}
