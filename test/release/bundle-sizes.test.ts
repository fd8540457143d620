import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { rootDirectory } from '../../dev/start-production-server';

const MAX_FIRST_SCRIPT_BYTES = 750_000;

const readProjectFile = (...segments) => readFileSync(path.join(rootDirectory, ...segments));

function readFirstScripts() {
  const html = readProjectFile('dist/web/index.html').toString();
  const scriptPaths = html.match(/(?<=<script src="\/app)[^"]+/g);
  return scriptPaths.map((scriptPath) => readProjectFile('dist/web', scriptPath));
}

test('the scripts that the web app starts with are within their budget, gzipped', () => {
  const gzippedScripts = readFirstScripts().map((script) => gzipSync(script));
  expect(Buffer.concat(gzippedScripts).length).toBeLessThan(MAX_FIRST_SCRIPT_BYTES);
});

test('the scripts that the web app starts with do not hold zod', () => {
  const hasZod = readFirstScripts().some((script) => script.includes('ZodError'));
  expect(hasZod, 'the first screen must import from @semestay/contract/schemaless').toBe(false);
});

test.each(['ios', 'android'])('the %s bundle holds only the subset of Ionicons', (platform) => {
  const { fileMetadata } = JSON.parse(readProjectFile('dist/bundles/metadata.json').toString());
  // A font's name table is UTF-16.
  const iconFonts = fileMetadata[platform].assets
    .map((asset) => readProjectFile('dist/bundles', asset.path))
    .filter((content) => content.includes(Buffer.from('Ionicons', 'utf16le').swap16()));
  const subsetFont = readProjectFile('mobile/assets/generated/icons.ttf');
  expect(iconFonts.map((font) => font.length)).toEqual([subsetFont.length]);
});
