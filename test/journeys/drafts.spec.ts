import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createUserWithPassword, deleteUser, generateEmail } from '../support/accounts';
import { createConversation, createThread } from '../support/chat';
import { createListing, generatePhoto } from '../support/listings';
import { createUser } from '../support/users';
import {
  enterCode,
  expectSwipeTab,
  getField,
  pressButton,
  signOutThroughScreens,
  submitSignIn,
  submitSignUp,
} from './account-actions';
import { getSheet, openTab } from './app-actions';
import { getComposer, getThreadRow } from './chat-actions';
import { expect, test } from './fixtures';
import { addPhotos, fillListingFields } from './listing-actions';
import { expectToast } from './toasts';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const waitForStoredText = (page: Page, text: string) =>
  page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), text);

test.describe('with a second device', () => {
  test('saving a title keeps a price that changed meanwhile', async ({ server, openApp }) => {
    const provider = await createUser(server);
    const { id } = await createListing(provider);
    const page = await openApp(provider, `/listing/${id}/edit?step=details`);
    await getField(page, 'Title').fill('Loft by the river');
    await provider.patch(`/listings/${id}`, { priceCents: 800_00 });

    const request = page.waitForRequest((request) => request.method() === 'PATCH');
    await pressButton(page, 'Save');
    expect((await request).postDataJSON()).toEqual({ title: 'Loft by the river' });
    await expect(page.getByRole('article')).toContainText('$800.00');
  });

  test('saving the quiz sends only the answers chosen here', async ({ server, openApp }) => {
    const user = await createUser(server);
    const page = await openApp(user, '/settings/quiz');
    await page.getByRole('radio', { name: 'Spotless' }).click();
    await user.patch('/me', { quizAnswers: { sleep: 1, noise: 2, guests: 3 } });
    await pressButton(page, 'Save');
    await expectToast(page, 'Answers saved');
    expect((await user.get('/me')).quiz).toEqual([1, 5, 2, 3, null, null, null, null]);
  });

  test('deleting the account there erases the drafts and the outbox here', async ({
    server,
    openApp,
    allowNetworkErrors,
  }) => {
    allowNetworkErrors();
    const { sender, threadId } = await createConversation(server);
    const page = await openApp(sender, `/chat/${threadId}`);
    await getComposer(page).fill('Unsent message');
    await page.context().setOffline(true);
    await page
      .getByText(/offline/i)
      .first()
      .waitFor();
    await pressButton(page, 'Send');
    await getComposer(page).fill('Unsent draft');

    await deleteUser(server, sender);
    await page.context().setOffline(false);
    await page.getByText('This account was deleted.').waitFor();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Unsent');
  });
});

test.describe('with a second tab', () => {
  test('a draft in one chat keeps the draft in another', async ({ server, openApp }) => {
    const { sender, threadId } = await createConversation(server);
    const otherThreadId = await createThread(server, sender, await createUser(server));
    const page = await openApp(sender, `/chat/${threadId}`);
    const otherTab = await page.context().newPage();
    await otherTab.goto(`/app/chat/${otherThreadId}`);
    await getComposer(otherTab).waitFor();

    await getComposer(page).fill('First draft');
    await waitForStoredText(otherTab, 'First draft');
    await getComposer(otherTab).fill('Second draft');
    await waitForStoredText(page, 'Second draft');

    await page.reload();
    await expect(getComposer(page)).toHaveValue('First draft');
  });

  test('signing in there signs in here', async ({ server, openApp }) => {
    const { email } = await createUserWithPassword(server);
    const page = await openApp(null);
    await getField(page, 'Email').waitFor();
    const otherTab = await page.context().newPage();
    await otherTab.goto('/app/');

    await submitSignIn(otherTab, email);

    await expectSwipeTab(page);
  });
});

test('an unfinished listing waits for its own account', async ({ server, openApp }) => {
  const owner = await createUserWithPassword(server);
  const otherUser = await createUserWithPassword(server);
  const page = await openApp(owner, '/listing/new');
  await getField(page, 'Street address').fill('412 Hill Street');
  await pressButton(page, 'Back');
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  const sheet = getSheet(page, 'Sign out?');
  await expect(sheet).toContainText('1 unfinished listing');
  await sheet.getByRole('button', { name: 'Sign out' }).click();

  async function openEditorAs({ email }) {
    await submitSignIn(page, email);
    await expectSwipeTab(page);
    await openTab(page, 'My Listings');
    await pressButton(page, 'New');
  }
  await openEditorAs(otherUser);
  await expect(getField(page, 'Street address')).toHaveValue('');
  await pressButton(page, 'Back');
  await signOutThroughScreens(page);
  await openEditorAs(owner);
  await expect(getField(page, 'Street address')).toHaveValue('412 Hill Street');
});

test('a chat draft keeps its text, and a photo that uploads after Back', async ({
  server,
  openApp,
}) => {
  const { sender, threadId } = await createConversation(server);
  const page = await openApp(sender, `/chat/${threadId}`);
  await page.route('**/media', async (route) => {
    await getThreadRow(page, 'Priya Nair').waitFor();
    await route.continue();
  });
  await getComposer(page).fill('Half a thought');
  await addPhotos(page);
  await page.getByRole('progressbar').waitFor();
  await pressButton(page, 'Back');
  await page.waitForFunction(() => localStorage['semestay.photo-drafts'].includes('uploaded'));

  await page.goto(`/app/chat/${threadId}`);
  await expect(getComposer(page)).toHaveValue('Half a thought');
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('a double tap on Continue at the photo step does not publish', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const page = await openApp(provider, '/listing/new');
  await fillListingFields(page);
  const { x, y, width } = await getButton(page, 'Continue').boundingBox();
  const tapRightEnd = () => page.mouse.click(x + width - 20, y + 20, { delay: 80 });
  await tapRightEnd();
  await tapRightEnd();
  await expect(getButton(page, 'Publish')).toBeEnabled();
  expect((await provider.get('/me/listings')).items).toEqual([]);
});

test('a transparent PNG is published on white', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const { id } = await createListing(provider);
  const page = await openApp(provider, `/listing/${id}/edit?step=photos`);
  const create = { width: 64, height: 48, channels: 4, background: '#00000000' } as const;
  const upload = page.waitForResponse('**/media');
  await addPhotos(page, [await sharp({ create }).png().toBuffer()]);

  const { url } = await (await upload).json();
  const { channels } = await sharp(await (await fetch(url)).arrayBuffer()).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('a profile cannot be saved while its photo has failed', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const page = await openApp(await createUser(server), '/settings/profile');
  const json = { reason: 'photo_damaged', message: 'That photo is damaged.' };
  await page.route('**/media', (route) => route.fulfill({ status: 400, json }));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  const buffer = await generatePhoto();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });

  await page.getByText('Remove the photo that didn’t upload').waitFor();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a mailed code works after Back and a restart', async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await submitSignUp(page, email);
  await getField(page, 'Code').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Enter the code');
  await getField(page, 'Code').waitFor();

  await page.goto('/app/');
  await enterCode(page, server, email);
  await expect(getField(page, 'Full name')).toBeVisible();
});
