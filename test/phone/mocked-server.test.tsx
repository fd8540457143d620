// One entry for these suites, because each test file loads the whole app again.
// This import registers the hooks that they share, outside any `describe`.
import './render-app';

describe.each(['booking-actions', 'chat', 'discovery', 'session'])('%s', (suiteName) => {
  jest.requireActual(`./suites/${suiteName}`);
});
