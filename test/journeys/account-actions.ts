import { expect, type Page } from '@playwright/test';
import { generateEmail, readCode, TEST_PASSWORD } from '../support/accounts';
import type { TestServer } from '../support/test-server';
import { getSheet, openTab } from './app-actions';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function expectSwipeTab(page: Page) {
  return expect(page.getByRole('tab', { name: 'Swipe', selected: true })).toBeVisible();
}

/** Waits for the code entry screen, then types the code that `contact` received. */
export async function enterCode(page: Page, server: TestServer, contact: string) {
  await getField(page, 'Code').waitFor();
  await getField(page, 'Code').fill(await readCode(server, contact));
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export async function fillPhoneAndPassword(page: Page, phone: string) {
  await page.getByRole('tab', { name: 'Phone' }).click();
  await getField(page, 'Phone number').fill(phone);
  await getField(page, 'Password').fill(TEST_PASSWORD);
}

/** From Sign-in to the code entry screen. */
export async function submitSignUp(page: Page, email: string, password = TEST_PASSWORD) {
  await pressButton(page, 'Create an account');
  await fillSignUp(page, email, password);
}

export async function fillSignUp(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByRole('heading', { name: 'Create your account' }).waitFor();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Send code');
}

/** From Sign-in through the code and Profile Setup, leaving the quiz unanswered. */
export async function signUpThroughScreens(
  page: Page,
  server: TestServer,
  { name = 'Sam Rivera', email = generateEmail() } = {},
) {
  await submitSignUp(page, email);
  await enterCode(page, server, email);
  await completeProfileSetup(page, name);
  return { name, email };
}

export async function completeProfileSetup(page: Page, name: string) {
  await getField(page, 'Full name').fill(name);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');
  await expect(page).not.toHaveURL(/profile-setup/);
}

export async function signOutThroughScreens(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await getSheet(page, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}
