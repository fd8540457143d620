import { expect, type Page } from '@playwright/test';
import { generatePhoto } from '../support/listings';
import { pressButton } from './account-actions';

export function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Checks the status block at the top of the booking screen. */
export function expectBookingStatus(page: Page, text: string) {
  return expect(getGroup(page, 'Booking status')).toContainText(text);
}

export function expectScreenText(page: Page, text: string | RegExp) {
  return expect(page.getByRole('main')).toContainText(text);
}

/** Starts one of the optional actions of the booking screen. */
export async function chooseFromBookingMenu(page: Page, label: string) {
  await pressButton(page, /or get help$/);
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

export function openRentScreen(page: Page) {
  return pressButton(page, /^Rent and payments/);
}

/** Presses a button, then `confirmLabel` in the sheet that it opens, and waits for it to close. */
export async function confirmAction(
  page: Page,
  label: string | RegExp,
  confirmLabel: string | RegExp,
) {
  await pressButton(page, label);
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** From Checkout to My Stays. */
export async function payAtCheckout(page: Page) {
  await confirmAction(page, /^Pay \$/, 'Confirm payment');
  await expect(page).toHaveURL(/\/app\/stays\?paid=/);
}

export async function addPhoto(page: Page) {
  const pendingFileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Add photos/);
  const fileChooser = await pendingFileChooser;
  await fileChooser.setFiles({
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer: await generatePhoto(),
  });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}
