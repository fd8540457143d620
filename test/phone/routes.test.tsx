import { execFileSync } from 'node:child_process';
import { endpointsByFeature } from '@semestay/contract/endpoints';
import { act, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { editorSteps } from '@/components/listing-editor/editor-steps';
import { palettes, pixelsPerRem } from '@/theme/tokens';
import { acceptSocket } from './fake-web-socket';
import { apiMock, renderApp } from './render-app';
import { buildSampleResponse, RECORD_ID } from './sample-response';

/** Long enough for queries that start from another query's result. */
const QUERY_ROUND_COUNT = 4;

const sessionsByPath = {
  '/onboarding': 'unchanged',
  '/sign-in': 'signedOut',
  '/sign-up': 'signedOut',
  '/verify': 'signedOut',
  '/reset': 'signedOut',
  '/profile-setup': 'needsProfile',
};

const queriesByPath = {
  '/verify': `?challengeId=${RECORD_ID}&contact=zoe@example.com`,
  '/split-stay': `?firstId=${RECORD_ID}&secondId=${RECORD_ID}&startDate=2027-05-15&movingDate=2027-07-01&endDate=2027-08-20`,
  '/saved/compare': `?ids=${RECORD_ID}`,
};

const requestableListing = { status: 'active', providerId: RECORD_ID, myBookingId: null };

/** With the plain sample, these routes would stop at a notice. */
const listingChangesByPath = {
  '/listing/[id]/request': requestableListing,
  '/split-stay': requestableListing,
  '/listing/[id]/share': { status: 'active' },
};

/** A name, a title, a place, an amount, a date or an address from sample-response.ts. */
const SAMPLE_VALUE = /Zoë|Sunny room|Ann Arbor|950|May 15|zoe\u200B?@example/;

/** Blank forms, switches and photos show none of those. */
const pathsWithoutRecords = [
  '/+not-found',
  '/onboarding',
  '/reset',
  '/sign-in',
  '/sign-up',
  '/booking/[id]/photos',
  '/listing/new',
  '/listing/[id]/edit?step=photos',
  '/settings/appearance',
  '/settings/contact/[kind]',
  '/settings/notifications',
  '/settings/password',
  '/settings/quiz',
  '/settings/school-email',
];

const routePaths = getMockContext('mobile/src/app')
  .keys()
  .filter((fileName) => !/_layout|native-intent/.test(fileName))
  .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const editorStepPaths = editorSteps.slice(1).map(({ name }) => `/listing/[id]/edit?step=${name}`);

const nativeCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css', '--no-autoprefixer'],
  { cwd: 'mobile', env: { NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' },
);

const sampleResponses = Object.values(endpointsByFeature)
  .flatMap(Object.values)
  .filter(({ method, response }) => method === 'get' && response)
  // A literal path goes first, because a path with a parameter can match it too.
  .sort((first, second) => first.path.includes(':') - second.path.includes(':'))
  .map(({ path, response }) => ({
    path,
    pathPattern: new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`),
    body: buildSampleResponse(response),
  }));
const listingResponse = sampleResponses.find(({ path }) => path === '/listings/:id');

beforeEach(() => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: pixelsPerRem });
  for (const { pathPattern, body } of sampleResponses) apiMock.onGet(pathPattern).reply(200, body);
});

/** React Native cannot draw a string whose parent is not a Text. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listUnwrappedStrings);
}

test.each([...routePaths, ...editorStepPaths])('%s renders its records', async (routePath) => {
  const path = routePath.replace('[id]', RECORD_ID).replace('[kind]', 'phone');
  apiMock
    .onGet(listingResponse.pathPattern)
    .reply(200, { ...listingResponse.body, ...listingChangesByPath[routePath] });

  await renderApp(path + (queriesByPath[path] ?? ''), { session: sessionsByPath[path] });
  await acceptSocket();
  for (let round = 0; round < QUERY_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }

  const sampleValues = [
    ...screen.queryAllByText(SAMPLE_VALUE),
    ...screen.queryAllByDisplayValue(SAMPLE_VALUE),
  ];
  expect(sampleValues.length > 0).toBe(!pathsWithoutRecords.includes(routePath));
  expect(screen.queryAllByRole('button', { includeHiddenElements: true })).not.toHaveLength(0);
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  expect(screen.queryAllByText(/Something went wrong|This didn’t load/)).toHaveLength(0);
  expect(listUnwrappedStrings(screen.toJSON())).toEqual([]);
});

test('theme classes become native styles on an animated control', async () => {
  await renderApp('/sign-in', { session: 'signedOut' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toHaveStyle({
    backgroundColor: palettes.light.accent.toLowerCase(),
    minHeight: 56,
    transform: [{ scale: 1 }],
  });
});
