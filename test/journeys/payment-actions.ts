import { expect, type Page } from '@playwright/test';
import { pressButton } from './account-actions';

/** Presses a button on a stand-in's page, and waits for the app to load again. */
export async function chooseOnVendorPage(page: Page, label: string) {
  await expect(page).not.toHaveURL(/\/app\//);
  await pressButton(page, label);
  await expect(page).toHaveURL(/\/app\//);
}

/** From the consent screen to Payouts. */
export async function completeIdentityCheck(page: Page, choice = 'Pass the check') {
  await page.getByRole('checkbox', { name: 'I agree to this check' }).click();
  await pressButton(page, 'Continue to the ID check');
  await chooseOnVendorPage(page, choice);
}
