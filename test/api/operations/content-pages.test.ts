import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { contentPageTitles } from '@semestay/contract/operations';
import { afterAll, expect, test } from 'vitest';
import { contentDirectory } from '../../../server/src/paths';
import { parseSettings } from '../../../server/src/settings';
import { startTestServer } from '../../support/test-server';

const CONTENT_DIR = await mkdtemp(path.join(tmpdir(), 'semestay-content-'));
await cp(contentDirectory, CONTENT_DIR, { recursive: true });
const server = await startTestServer({ environment: { CONTENT_DIR } });

afterAll(async () => {
  await server.stop();
  await rm(CONTENT_DIR, { recursive: true });
});

test.each(Object.entries(contentPageTitles))(
  '/%s has every placeholder filled in',
  async (name, title) => {
    const page = await server.api.get(`/${name}`);
    expect(page).toContain(`<h1>${title}</h1>`);
    expect(page).toContain('href="mailto:support@semestay.example"');
    expect(page).not.toContain('{{');
  },
);

test('lets the support address wrap at its @ and dots', async () => {
  expect(await server.api.get('/help')).toContain('support<wbr />@semestay<wbr />.example</a>');
});

test("serves the operator's own text", async () => {
  await writeFile(path.join(CONTENT_DIR, 'terms.md'), '# Our terms');
  expect(await server.api.get('/terms')).toContain('<h1>Our terms</h1>');
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'serves no %s without its setting',
  async (name) => {
    expect((await server.api.request('GET', `/.well-known/${name}`)).status).toBe(404);
  },
);

test('refuses a CONTENT_DIR that lacks a page', () => {
  expect(() => parseSettings({ CONTENT_DIR: server.mediaDirectory })).toThrow(
    'CONTENT_DIR: expected a directory with help.md, terms.md and privacy.md',
  );
});
