import type { Page } from '@playwright/test';
import { listBodies } from '../support/chat';
import { release1, release2, release2_1, type Release } from '../upgrade/released-data';
import { getReleasedUser, startUpgradedServer } from '../upgrade/upgraded-server';
import { getField } from './account-actions';
import { isApiUrl } from './app-actions';
import { getComposer } from './chat-actions';
import { expect, test as journeyTest } from './fixtures';
import { waitForStableLayout } from '../screens/variants';

const CACHE_TIMESTAMP = /("(?:timestamp|dataUpdatedAt|dehydratedAt)":)\d+/g;

const test = journeyTest.extend<{ release: Release; releasedDevice: Page }>({
  release: [release1, { option: true }],

  server: async ({ release }, use) => {
    const server = await startUpgradedServer(release, {
      WEB_DIR: String(process.env.WEB_BUILD_DIR),
    });
    await use(server);
    await server.stop();
  },

  /** A page with the storage of `release`. Its cache is dated now, so that it has not expired. */
  releasedDevice: async ({ release, server, openApp }, use) => {
    const { storage } = release.readFile('device.json', server.url);
    const items = Object.entries<string>(storage).map(([key, value]) => [
      key,
      value.replace(CACHE_TIMESTAMP, (_match, prefix) => prefix + Date.now()),
    ]);
    const page = await openApp(null, '/', { hasOwnContext: true });
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();
    await page.goto('/health');
    await page.evaluate(
      (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
      items,
    );
    await use(page);
  },
});

/** `page.route` would turn off the HTTP cache, and each load would compile the bundle again. */
async function holdApiRequests(page: Page) {
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ request, requestId }) => {
    if (isApiUrl(new URL(request.url))) return;
    // This rejects when a navigation has cancelled the request.
    session.send('Fetch.continueRequest', { requestId }).catch(() => undefined);
  });
  await session.send('Fetch.enable', {
    patterns: [{ resourceType: 'XHR' }, { resourceType: 'Fetch' }],
  });
}

test.beforeEach(({ allowNetworkErrors }) => allowNetworkErrors());

// 2.1.0 stores these in the same form as 2.0.0.
for (const release of [release1, release2]) {
  test.describe(`from ${release.version}`, () => {
    test.use({ release });

    test('a device keeps its outbox, filters and draft', async ({
      server,
      releasedDevice: page,
    }) => {
      const seeker = getReleasedUser(server, release.users.seeker);
      await page.goto('/app/');

      await expect(page.getByRole('button', { name: /^University of Michigan/ })).toBeVisible();
      await expect
        .poll(() => listBodies(seeker, release.threadId))
        .toContain('Queued before the update');
      await expect.poll(async () => (await seeker.get('/me/saved-listings')).items).toHaveLength(2);

      await page.goto('/app/listing/new');
      await expect(getField(page, 'Title')).toHaveValue('Half-written listing');
    });
  });
}

// 2.2.0 stores its cache in the same form as 2.1.0.
for (const release of [release1, release2, release2_1]) {
  test.describe(`from ${release.version}`, () => {
    test.use({ release });

    test('a stored query cache crashes no screen', async ({ releasedDevice: page }) => {
      await holdApiRequests(page);
      for (const route of release.readFile('device.json').routes) {
        await page.goto(`/app${route}`);
        await page.getByRole('main').waitFor();
        await waitForStableLayout(page);
        await expect(page.getByText('Something went wrong'), route).toHaveCount(0);
      }
    });
  });
}

test.describe('from 2.0.0, a chat', () => {
  test.use({ release: release2 });

  test('keeps the text and the photo of its draft', async ({ releasedDevice: page }) => {
    await page.goto(`/app/chat/${release2.threadId}`);
    await expect(getComposer(page)).toHaveValue('Half a thought');
    await page.goto(`/app/chat/${release2.viewingThreadId}`);
    await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });
});
