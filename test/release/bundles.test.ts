import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { testLogins } from '../../dev/demo/test-logins';
import { rootDirectory } from '../../dev/start-production-server';

const devOnlyStrings = [
  ...testLogins.flatMap(({ contact, password }) => [contact, password]),
  'stand_ins',
  'development-secret',
];

function readFiles(directory, extension) {
  const absoluteDirectory = path.join(rootDirectory, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'));
}

describe.each([
  ['server', 'server/dist'],
  ['web', 'dist/bundles/_expo/static/js/web'],
  ['iOS', 'dist/bundles/_expo/static/js/ios'],
  ['Android', 'dist/bundles/_expo/static/js/android'],
])('the %s bundle', (_name, directory) => {
  const projectSources = readFiles(directory, '.map')
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
    .filter((source) => !source.includes('node_modules'));

  test('is built from the production entry', () => {
    expect(projectSources).toContainEqual(expect.stringMatching(/src\/main\.ts$/));
  });

  test('holds no module from dev/, test/ or bench/', () => {
    expect(
      projectSources.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source)),
    ).toEqual([]);
  });

  test('holds no test login or stand-in text', () => {
    const script = readFiles(directory, '.js').join();
    expect(devOnlyStrings.filter((text) => script.includes(text))).toEqual([]);
  });
});
