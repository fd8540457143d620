import { expect, type Page } from '@playwright/test';
import { generatePhoto } from '../support/listings';
import { getField, pressButton } from './account-actions';
import { fillDateRange } from './app-actions';

export async function continueToStep(page: Page, title: string) {
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export async function fillAddress(page: Page) {
  await pressButton(page, /^City:/);
  await getField(page, 'City name').fill('ann arb');
  await pressButton(page, 'Ann Arbor, MI');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Street address').fill('412 Hill Street');
}

export async function fillPlaceStep(page: Page) {
  await fillAddress(page);
  await page.getByRole('radio', { name: 'Private room' }).click();
}

/** From the editor's first step to its photo step. */
export async function fillListingFields(page: Page, fields?: { title?: string; price?: string }) {
  await fillPlaceStep(page);
  await continueToStep(page, 'Price and dates');
  await fillStepsFromPrice(page, fields);
}

export async function fillStepsFromPrice(
  page: Page,
  { title = 'Sunny room', price = '950.00' } = {},
) {
  await getField(page, 'Monthly rent (USD)').fill(price);
  await getField(page, 'Deposit (USD)').fill('500');
  await fillDateRange(page, 'Available dates', '2027-05-01', '2027-08-31');
  await continueToStep(page, 'Describe it');
  await getField(page, 'Title').fill(title);
  await continueToStep(page, 'Rules and consent');
  await continueToStep(page, 'Show it');
}

/** Presses "Add photos" and picks these files, or one generated photo. */
export async function addPhotos(page: Page, contents?: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Add photos/);
  const buffers = contents ?? [await generatePhoto()];
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}
