import { expect, type BrowserContext, type Page } from '@playwright/test';

declare const window: Window & { shownToasts: Set<string> };

/** A toast lasts 4 seconds, which a slow machine can spend before a test looks for it. */
export async function recordToasts(context: BrowserContext) {
  await context.addInitScript(() => {
    // In the sandboxed print frame, Chromium logs an error for each call of the observer.
    if (window !== window.top) return;
    window.shownToasts = new Set();
    new MutationObserver(() => {
      const toast = document.querySelector('[data-testid=toast]');
      if (toast) window.shownToasts.add(toast.textContent);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
}

/** Passes once a toast with `text` has shown since the page loaded. */
export function expectToast(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => [...window.shownToasts].join('\n'))).toContain(text);
}
