import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { formatCalendarDate } from '@semestay/contract/core';

export function openTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

/** The sheet with this title. */
export function getSheet(page: Page, title: string | RegExp) {
  return page.getByRole('dialog').filter({ has: page.getByRole('heading', { name: title }) });
}

/** Presses `date` (YYYY-MM-DD) in the DateRangeCalendar inside `scope`. */
export async function pickDate(scope: Page | Locator, date: string) {
  const pressButton = (pattern: string) =>
    scope
      .getByRole('button', { name: formatCalendarDate(date, pattern), exact: true })
      .last()
      .click();

  await scope.getByRole('button', { name: /^Year:/ }).click();
  await pressButton('yyyy');
  await scope.getByRole('button', { name: /^Month:/ }).click();
  await pressButton('MMMM');
  await pressButton('d');
}

/** Fills the DateRangeField with this label. */
export async function fillDateRange(page: Page, label: string, startDate: string, endDate: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await pickDate(page, startDate);
  await pickDate(page, endDate);
  const applyButton = page.getByRole('button', { name: 'Use these dates' });
  await applyButton.click();
  await expect(applyButton).toBeHidden();
}

/** The query cache is saved on a throttle; wait for `text` to be in it before restarting the app. */
export async function waitForCachedText(page: Page, text: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('semestay.query-cache') ?? ''))
    .toContain(text);
}

/** Matches API requests for `page.route`, leaving the app's files and the health check alone. */
export function isApiUrl(url: URL) {
  return !/^\/(app|health)(\/|$)/.test(url.pathname);
}

/** The server handles the next request to `path`, and its response never arrives. */
export function dropNextResponse(page: Page, path: string) {
  const dropResponse = async (route: Route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route(`**${path}`, dropResponse, { times: 1 });
}

/** A browser downloads the screens other than the deck a moment later; wait before going offline. */
export async function waitForScreenDownload(page: Page) {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/index-\w+\.js$/.test(name)),
  );
}
