import type { Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getSendButton(page: Page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getSendButton(page).click();
}

/** The rows of the open chat that contain `text`. */
export function getMessages(page: Page, text: string | RegExp) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getThreadRow(page: Page, name: string) {
  return page.getByRole('main').getByRole('button', { name });
}

export function getAlertBanner(page: Page) {
  return page.getByRole('status', { name: 'New alert' });
}
