import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { buildLocalStorage, type SignedInUser } from '../support/browser-storage';
import { startTestServer, TEST_START_TIME, type TestServer } from '../support/test-server';

export { expect };

/** Chromium's own console lines for a refused or failed request. */
const NETWORK_ERROR_LINE = /^(Failed to load resource|WebSocket connection to .* failed)/;

interface OpenAppOptions extends BrowserContextOptions {
  /** Starts with empty storage, so that onboarding shows. */
  isFreshInstall?: boolean;
}

export type OpenApp = (
  user: SignedInUser | null,
  path?: string,
  options?: OpenAppOptions,
) => Promise<Page>;

interface Fixtures {
  /** This test's own server, database and clock. */
  server: TestServer;
  /** Opens a route on a new device, signed in as `user`, or signed out for null. */
  openApp: OpenApp;
  /** Declares that the test provokes a refusal or an outage, which Chromium logs as an error. */
  allowNetworkErrors: () => void;
  consoleLog: { lines: string[]; areNetworkErrorsAllowed: boolean };
}

export function startWebServer() {
  return startTestServer({ environment: { WEB_DIR: String(process.env.WEB_BUILD_DIR) } });
}

function recordConsoleProblems(context: BrowserContext, lines: string[]) {
  context.on('weberror', (webError) => lines.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      lines.push(`${message.text()} (${message.location().url})`);
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  server: async ({}, use) => {
    const server = await startWebServer();
    await use(server);
    await server.stop();
  },

  // eslint-disable-next-line no-empty-pattern -- as above
  consoleLog: async ({}, use) => {
    const consoleLog = { lines: [] as string[], areNetworkErrorsAllowed: false };
    await use(consoleLog);
    const unexpectedLines = consoleLog.lines.filter(
      (line) => !(consoleLog.areNetworkErrorsAllowed && NETWORK_ERROR_LINE.test(line)),
    );
    expect(unexpectedLines, 'console errors and warnings (see allowNetworkErrors)').toEqual([]);
  },

  allowNetworkErrors: async ({ consoleLog }, use) => {
    await use(() => {
      consoleLog.areNetworkErrorsAllowed = true;
    });
  },

  openApp: async ({ browser, server, consoleLog }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/', { isFreshInstall = false, ...contextOptions } = {}) => {
      const localStorage = isFreshInstall ? [] : buildLocalStorage(user, TEST_START_TIME);
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      recordConsoleProblems(context, consoleLog.lines);
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
