import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import getPort from 'get-port';
import { buildLocalStorage, type SignedInUser } from '../support/browser-storage';
import { takeErrorLogs } from '../support/error-logs';
import { TEST_START_TIME, type TestServer } from '../support/test-server';
import { startWebServer } from '../support/web-server';

export { expect };

/** Chromium's own console lines for a refused or failed request. */
const NETWORK_ERROR_LINE = /^(Failed to load resource|WebSocket connection to .* failed)/;

interface OpenAppOptions extends BrowserContextOptions {
  /** Starts with empty storage, so that onboarding shows. */
  isFreshInstall?: boolean;
  /** For a test that changes its context for good, as `page.clock` does. */
  hasOwnContext?: true;
  /** The path is that of a server-rendered page, and not a route of the app. */
  isPublicPage?: boolean;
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

interface WorkerFixtures {
  /** Every server of a worker listens on this port, so that cached files keep their URLs. */
  serverPort: number;
  /** Holds the first device of each test. Its caches halve the CPU time of loading the app. */
  workerContext: BrowserContext;
}

async function loadApp(page: Page, path: string, storageItems: { name: string; value: string }[]) {
  const initScript = await page.addInitScript((items) => {
    localStorage.clear();
    for (const { name, value } of items) localStorage.setItem(name, value);
  }, storageItems);
  await page.goto(path);
  await initScript.dispose();
}

async function resetWorkerContext(context: BrowserContext) {
  const appPages = context.pages().slice(1);
  await Promise.all(appPages.map((page) => page.close()));
  context.removeAllListeners('console').removeAllListeners('weberror');
  await context.setOffline(false);
}

function recordConsoleProblems(context: BrowserContext, lines: string[]) {
  context.on('weberror', (webError) => lines.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      lines.push(`${message.text()} (${message.location().url})`);
    }
  });
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  serverPort: [async ({}, use) => use(await getPort()), { scope: 'worker' }],

  workerContext: [
    async ({ browser }, use) => {
      const context = await browser.newContext();
      // This blank page keeps the renderer process alive between tests.
      await context.newPage();
      await use(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverPort }, use) => use(`http://127.0.0.1:${serverPort}`),

  server: async ({ serverPort }, use) => {
    const server = await startWebServer(serverPort);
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

  // Depends on `server` so that every device is closed before the server stops.
  openApp: async ({ browser, workerContext, reducedMotion, server: _server, consoleLog }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/', openOptions = {}) => {
      const { isFreshInstall, hasOwnContext, isPublicPage, ...options } = openOptions;
      const needsNewContext =
        hasOwnContext || Object.keys(options).length > 0 || contexts.includes(workerContext);
      const context = needsNewContext ? await browser.newContext(options) : workerContext;
      contexts.push(context);
      recordConsoleProblems(context, consoleLog.lines);
      const page = await context.newPage();
      await page.emulateMedia({ reducedMotion });
      const storageItems = isFreshInstall ? [] : buildLocalStorage(user, TEST_START_TIME);
      await loadApp(page, isPublicPage ? path : `/app${path}`, storageItems);
      return page;
    });
    for (const context of contexts) {
      await (context === workerContext ? resetWorkerContext(context) : context.close());
    }
    expect(takeErrorLogs(), 'server error logs').toEqual([]);
  },
});
