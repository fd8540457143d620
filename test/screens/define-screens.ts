import path from 'node:path';
import type { Page, Route } from '@playwright/test';
import { coreRefusals } from '@semestay/contract/core';
import { isApiUrl } from '../journeys/app-actions';
import { expect, test as journeyTest, type OpenApp } from '../journeys/fixtures';
import { unscheduleBookings } from '../support/bookings';
import type { SignedInUser } from '../support/browser-storage';
import type { TestServer } from '../support/test-server';
import { expectNoViolations } from './accessibility';
import { applyVariant, selectedVariantNames, waitForStableLayout } from './variants';

const outputDirectory = process.env.SCREENS_DIR ?? 'test-results/screens';

interface ScreenLocation {
  user: SignedInUser | null;
  path: string;
  isFreshInstall?: boolean;
  isPublicPage?: boolean;
}

export interface ScreenDefinition {
  /** Names the files: 'inbox', 'inbox-empty', 'swipe-filter-sheet'. */
  name: string;
  setup: (server: TestServer) => ScreenLocation | Promise<ScreenLocation>;
  /** Brings the loaded screen to the state to show, such as an open sheet. */
  steps?: (page: Page, server: TestServer) => Promise<unknown>;
  /** Also captures the route with its API requests held, and with them failing. */
  hasQueryStates?: boolean;
}

const test = journeyTest.extend({ server: ({ workerServer }, use) => use(workerServer) });

async function waitUntilLoaded(page: Page) {
  await page.locator('main, [role=main]').first().waitFor({ state: 'attached' });
  await waitForStableLayout(page);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

async function openScreen(screen: ScreenDefinition, server: TestServer, openApp: OpenApp) {
  await unscheduleBookings(server);
  const { user, path: routePath, ...options } = await screen.setup(server);
  const page = await openApp(user, routePath, options);
  await waitUntilLoaded(page);
  if (screen.steps) {
    await screen.steps(page, server);
    await waitUntilLoaded(page);
  }
  return page;
}

async function captureVariants(page: Page, name: string) {
  for (const variantName of selectedVariantNames) {
    await applyVariant(page, variantName);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.${variantName}.png`),
      animations: 'disabled',
    });
  }
}

async function reloadWithoutCache(page: Page, handleApiRequest: (route: Route) => unknown) {
  const initScript = await page.addInitScript(() =>
    localStorage.removeItem('semestay.query-cache'),
  );
  await page.route(isApiUrl, handleApiRequest);
  await page.reload();
  await initScript.dispose();
  await page.getByRole('main').waitFor();
}

async function captureQueryStates(page: Page, name: string) {
  await reloadWithoutCache(page, () => undefined);
  await captureVariants(page, `${name}-loading`);

  const { status, ...json } = coreRefusals.internalError;
  await reloadWithoutCache(page, (route) => route.fulfill({ status, json }));
  await waitUntilLoaded(page);
  await captureVariants(page, `${name}-error`);
}

/**
 * Registers an axe test and a screenshot run for each screen. The screens of one file run in order
 * on one server, so list a screen that needs an empty database first.
 */
export function defineScreens(screens: ScreenDefinition[]) {
  test.beforeAll(({ workerServer }) => workerServer.resetState());
  test.beforeEach(({ allowNetworkErrors }) => allowNetworkErrors());

  for (const screen of screens) {
    test(
      `${screen.name} meets WCAG 2.2 AA in both themes`,
      { tag: '@axe' },
      async ({ server, openApp }) => {
        await expectNoViolations(await openScreen(screen, server, openApp));
      },
    );

    test(`${screen.name} is captured`, { tag: '@capture' }, async ({ server, openApp }) => {
      const page = await openScreen(screen, server, openApp);
      await captureVariants(page, screen.name);
      if (screen.hasQueryStates) await captureQueryStates(page, screen.name);
    });
  }
}
