import { expect, type Page } from '@playwright/test';
import { getSheet } from './app-actions';

export function getTopCard(page: Page) {
  return page.getByTestId('top-card').filter({ visible: true });
}

export function pressDeckButton(page: Page, name: 'Pass' | 'Undo' | 'Save' | 'Like') {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Drags the top card sideways by `distance` points, starting on its photo, and holds it there. */
export async function holdTopCard(page: Page, distance: number) {
  const { x, y, width } = await getTopCard(page).boundingBox();
  const start = { x: x + width / 2, y: y + 150 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 8 });
  return start;
}

export async function dragTopCard(page: Page, distance: number) {
  await holdTopCard(page, distance);
  await page.mouse.up();
}

export async function openFilters(page: Page) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  return getSheet(page, 'Filters');
}

export async function applyFilters(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Chooses a place through the search pill, or through the button named `opener`. */
export async function searchPlace(
  page: Page,
  typedText: string,
  placeName: string,
  opener = /^Anywhere/,
) {
  await page.getByRole('button', { name: opener }).click();
  await page.getByRole('textbox', { name: 'City, campus or ZIP code' }).fill(typedText);
  await page.getByRole('dialog').getByRole('button', { name: placeName }).first().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function reloadWithFilters(page: Page, listingFilters: object, view = 'deck') {
  const stored = JSON.stringify({ state: { listingFilters, view }, version: 2 });
  const initScript = await page.addInitScript(
    (value) => localStorage.setItem('semestay.deck-filters', value),
    stored,
  );
  await page.reload();
  await initScript.dispose();
}
