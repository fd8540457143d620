import { getField, pressButton } from './account-actions';

export async function submitSignature(page, { name }, buttonLabel) {
  await getField(page, 'Your full name').fill(name);
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await pressButton(page, buttonLabel);
}
