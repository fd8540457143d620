import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { parseSettings } from '../../../server/src/settings';
import { startTestServer } from '../../support/test-server';

const page = '<!doctype html><title>Semestay</title>';
const script = 'console.log("Semestay");';
const webDirectory = await mkdtemp(path.join(tmpdir(), 'semestay-web-'));
await mkdir(path.join(webDirectory, '_expo'));
await writeFile(path.join(webDirectory, 'index.html'), page);
await writeFile(path.join(webDirectory, '_expo/main.js'), script);
await writeFile(path.join(webDirectory, '_expo/main.js.gz'), gzipSync(script));
await writeFile(path.join(webDirectory, '_expo/main.js.br'), brotliCompressSync(script));
const APPLE_APP_ID = 'ABCDE12345.com.semestay.app';
const fingerprints = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
const server = await startTestServer({
  environment: {
    WEB_DIR: webDirectory,
    APPLE_APP_ID,
    ANDROID_CERT_SHA256: fingerprints.join(', ').toLowerCase(),
  },
});

afterAll(async () => {
  await server.stop();
  await rm(webDirectory, { recursive: true });
});

test('names APPLE_APP_ID in the association file', async () => {
  const { applinks } = await server.api.get('/.well-known/apple-app-site-association');
  expect(applinks.details[0].appIDs).toEqual([APPLE_APP_ID]);
});

test('names each fingerprint of ANDROID_CERT_SHA256 in assetlinks.json', async () => {
  const [{ target }] = await server.api.get('/.well-known/assetlinks.json');
  expect(target.sha256_cert_fingerprints).toEqual(fingerprints);
});

test.each(['APPLE_APP_ID', 'ANDROID_CERT_SHA256'])('refuses a malformed %s', (name) => {
  expect(() => parseSettings({ [name]: 'com.semestay.app' })).toThrow(`${name}: expected`);
});

test('redirects / to the app', async () => {
  expect((await fetch(server.url)).url).toBe(`${server.url}/app`);
});

test.each(['/app', '/app/', '/app/listing/42/edit'])('serves the page at %s', async (route) => {
  expect(await server.api.get(route)).toBe(page);
});

test('makes the browser revalidate the page', async () => {
  const { headers } = await server.api.request('GET', '/app');
  expect(headers.get('Cache-Control')).toContain('max-age=0');
});

test('lets the browser cache a script for a year', async () => {
  const { headers } = await server.api.request('GET', '/app/_expo/main.js');
  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test.each(['gzip', 'br'])('serves a script as %s', async (encoding) => {
  const response = await fetch(`${server.url}/app/_expo/main.js`, {
    headers: { 'Accept-Encoding': encoding },
  });
  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(await response.text()).toBe(script);
});

test('answers 404 for a missing script', async () => {
  expect((await server.api.request('GET', '/app/_expo/missing.js')).status).toBe(404);
});
