import MultipartForm from 'form-data';
import { File } from 'expo-file-system';
import NodeWebSocket from 'ws';
import { httpClient } from '@/lib/api/client';
import { renderApp } from '../render-app';

// The presets resolve `axios` to its React Native build, which has no HTTP adapter.
const nodeAxios = require('axios/dist/node/axios.cjs');

const { TEST_API_URL: apiUrl, TEST_FIXTURES_URL: fixturesUrl } = process.env;
const sendOverHttp = nodeAxios.getAdapter('http');

/** As React Native's networking does, reads each part's content from its `uri`. */
function encodeForm(nativeForm) {
  const form = new MultipartForm();
  for (const { fieldName, uri, name, type } of nativeForm.getParts()) {
    form.append(fieldName, Buffer.from(new File(uri).bytesSync()), {
      filename: name,
      contentType: type,
    });
  }
  return form;
}

const appResponses = [];

httpClient.defaults.adapter = (config) => {
  const form = config.data instanceof FormData ? encodeForm(config.data) : undefined;
  const response = sendOverHttp({
    ...config,
    proxy: false,
    headers: config.headers.concat(form?.getHeaders()).toJSON(),
    // Sent as a stream, a form leaves its request unfinished and its socket open.
    data: form?.getBuffer() ?? config.data,
  });
  appResponses.push(response);
  return response;
};

// A later response would run the app's code in the next test, or after Jest's teardown.
afterEach(() => Promise.allSettled(appResponses.splice(0)));

// Otherwise each wait fast-forwards the app's timeouts while a real response is on its way.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

class DeviceWebSocket extends NodeWebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    // On a phone an error with no listener throws nothing. A close event follows it.
    this.on('error', () => undefined);
  }
}

beforeEach(() => {
  globalThis.WebSocket = DeviceWebSocket;
  // The server's events arrive at any time, outside act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function sendRequest(config) {
  const { status, data } = await nodeAxios({
    ...config,
    adapter: 'http',
    proxy: false,
    validateStatus: null,
  });
  if (status >= 400) throw new Error(`${config.url} returned ${status}: ${JSON.stringify(data)}`);
  return data;
}

/** Runs one of the fixtures in server-entry.ts. */
export function runFixture(name, options?) {
  return sendRequest({ method: 'post', url: fixturesUrl, data: { name, options } });
}

export function callApi({ token }, method, path, data?) {
  return sendRequest({
    method,
    url: apiUrl + path,
    data,
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Launches the app at `path`, or else at the system's launch URL, signed in as `user` unless that is null. */
export function launchApp(user, path?, services = {}) {
  const options = user ? { user } : { session: 'signedOut' };
  return renderApp(path, { ...options, services: { apiUrl, ...services } });
}
