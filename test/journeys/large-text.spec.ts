import type { Page } from '@playwright/test';
import { applyVariant } from '../screens/variants';
import { createConversation, storeMessages } from '../support/chat';
import { createListing } from '../support/listings';
import { saveListingForAll } from '../support/teams';
import { createUser } from '../support/users';
import { expectScreenText } from './booking-actions';
import { expect, test } from './fixtures';

/** The words that, at 200% text, are split over two lines or reach beyond their box or the window. */
async function listCutWords(page: Page) {
  await applyVariant(page, 'large-text');
  return page.getByRole('main').evaluate((main) => {
    const cutWords: string[] = [];
    const walker = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const maxRight = Math.min(node.parentElement.getBoundingClientRect().right, innerWidth) + 1;
      for (const { 0: word, index } of node.textContent.matchAll(/[^\s-]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()];
        if (rects.length > 1 || rects.some(({ right }) => right > maxRight)) cutWords.push(word);
      }
    }
    return cutWords;
  });
}

test('Profile keeps its rows whole at 200% text', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await expectScreenText(page, 'Appearance');

  expect(await listCutWords(page)).toEqual([]);
});

test('the editor keeps its labels whole at 200% text', async ({ server, openApp }) => {
  const provider = await createUser(server);
  const listing = await createListing(provider);
  const page = await openApp(provider, `/listing/${listing.id}/edit?step=details`);
  await expectScreenText(page, 'Housemates');
  const scrollingTabLabels = await page.getByRole('tab').allTextContents();

  const cutWords = await listCutWords(page);
  expect(cutWords.filter((word) => !scrollingTabLabels.includes(word))).toEqual([]);
});

test('Compare shows all of three places at 200% text', async ({ server, openApp }) => {
  const [seeker, provider] = [await createUser(server), await createUser(server)];
  const listingIds = [];
  for (const title of ['Attic room', 'Garden room', 'Corner room']) {
    const { id } = await createListing(provider, { title });
    await saveListingForAll([seeker], id);
    listingIds.push(id);
  }
  const page = await openApp(seeker, `/saved/compare?ids=${listingIds.join()}`);
  await expectScreenText(page, 'Corner room');

  expect(await listCutWords(page)).toEqual([]);
});

test('the Inbox shows a whole name at 200% text', async ({ server, openApp }) => {
  const { sender } = await createConversation(server);
  const page = await openApp(sender, '/inbox');
  await expectScreenText(page, 'Priya Nair');

  expect(await listCutWords(page)).not.toContain('Nair');
});

test('a link that wraps at 200% text is copied unchanged', async ({ server, openApp }) => {
  const url = 'https://timetable.airport.example.com';
  const { sender, threadId } = await createConversation(server);
  await storeMessages(server, sender, threadId, [url]);
  const page = await openApp(sender, `/chat/${threadId}`);
  const link = page.getByText(/^https:/);
  await link.waitFor();

  expect((await listCutWords(page)).filter((word) => url.includes(word))).toEqual([]);
  await link.selectText();
  expect(await page.evaluate(() => getSelection().toString())).toContain(url);
});
