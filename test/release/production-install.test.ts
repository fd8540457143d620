import { exec } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/postgres';
import { startSmtpReceiver } from '../../dev/stand-ins/smtp-receiver';
import { rootDirectory, startProductionServer } from '../../dev/start-production-server';
import { createApiClient } from '../support/api-client';
import { createSignedBooking, signUpByEmail, signUpPassword } from '../support/api-only-setup';
import { chromiumLaunchOptions } from '../support/chromium';
import { uploadPhoto } from '../support/listings';
import { reserveTestDatabase } from '../support/test-database';

const runCommand = promisify(exec);
const copyDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'semestay-release-')));
const emptyDatabase = reserveTestDatabase();
const mailTextsByRecipient = new Map();
const smtpReceiver = await startSmtpReceiver(
  async ({ to, text }) => void mailTextsByRecipient.set(to, text),
);
let server, api, tenant, provider;

/** Copies what a fresh clone holds, less the directories that a release must not need. */
async function copyProjectFiles() {
  const { stdout } = await runCommand(
    "git ls-files -z --cached --others --exclude-standard -- . ':!dev' ':!test' ':!bench'",
    { cwd: rootDirectory },
  );
  for (const filePath of stdout.split('\0').filter(Boolean)) {
    await cp(path.join(rootDirectory, filePath), path.join(copyDirectory, filePath));
  }
}

function runInCopy(command) {
  // Vitest sets NODE_ENV, and npm puts this checkout's tools on PATH.
  const PATH = process.env.PATH.replaceAll(
    `${rootDirectory}/node_modules`,
    `${copyDirectory}/node_modules`,
  );
  return runCommand(command, {
    cwd: copyDirectory,
    env: { ...process.env, PATH, NODE_ENV: undefined },
  });
}

beforeAll(async () => {
  await copyProjectFiles();
  await runInCopy('npm ci --omit=dev --prefer-offline --no-audit && npm run build');
  await createDatabaseIfMissing(emptyDatabase.url);
  server = await startProductionServer(
    { DATABASE_URL: emptyDatabase.url, MEDIA_DIR: 'media', SMTP_URL: smtpReceiver.url },
    { cwd: copyDirectory },
  );
  api = createApiClient(server.url);
  const readMailText = (email) => vi.waitUntil(() => mailTextsByRecipient.get(email), 30_000);
  tenant = await signUpByEmail(api, 'Robin', readMailText);
  provider = await signUpByEmail(api, 'Maya', readMailText);
});

afterAll(async () => {
  await server?.stop();
  await Promise.all([
    smtpReceiver.stop(),
    emptyDatabase.drop(),
    rm(copyDirectory, { recursive: true }),
  ]);
});

test('the copy has no development dependency', () => {
  expect(existsSync(path.join(copyDirectory, 'node_modules/smtp-server'))).toBe(false);
});

test('npm start names a bad setting and exits', async () => {
  await expect(runInCopy('PORT=eighty npm start')).rejects.toThrow('PORT: expected a port number');
});

test('the web app opens from / without an error', async ({ onTestFinished }) => {
  const browser = await chromium.launch(chromiumLaunchOptions);
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  await page.goto(server.url);
  await page.getByRole('heading').first().waitFor();
  expect(page.url()).toBe(`${server.url}/app/onboarding`);
  expect(await page.pageErrors()).toEqual([]);
});

test('an uploaded photo is served', async () => {
  const response = await fetch(await uploadPhoto(provider));
  expect(response.headers.get('Content-Type')).toMatch(/^image\//);
});

test('a charge answers "not set up" and leaves the booking signed', async () => {
  const bookingPath = `/bookings/${await createSignedBooking(tenant, provider)}`;
  const response = await tenant.request('POST', `${bookingPath}/charge`);
  expect(response).toMatchObject({ status: 503, body: { reason: 'payments_not_set_up' } });
  expect(await tenant.get(bookingPath)).toMatchObject({ state: 'signed' });
});

test('an identity check answers "not set up"', async () => {
  const response = await provider.request('POST', '/identity/start');
  expect(response).toMatchObject({ status: 503, body: { reason: 'identity_not_set_up' } });
});

test('a sign-up by phone answers "not set up"', async () => {
  const response = await api.request('POST', '/auth/signup', {
    phone: '+12025550142',
    password: signUpPassword,
  });
  expect(response).toMatchObject({ status: 503, body: { reason: 'sms_not_set_up' } });
});
