import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { rootDirectory } from '../../dev/start-production-server';

/** Catches a deferred library that returns to the first script. The benchmark's target is lower. */
const MAX_FIRST_SCRIPT_BYTES = 825_000;

const readProjectFile = (...segments) => readFileSync(path.join(rootDirectory, ...segments));

test('the scripts that the web app starts with are within their budget, gzipped', () => {
  const html = readProjectFile('dist/web/index.html').toString();
  const scripts = html
    .match(/(?<=<script src="\/app)[^"]+/g)
    .map((scriptPath) => gzipSync(readProjectFile('dist/web', scriptPath)));
  expect(Buffer.concat(scripts).length).toBeLessThan(MAX_FIRST_SCRIPT_BYTES);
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
