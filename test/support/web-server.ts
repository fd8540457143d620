import { startTestServer } from './test-server';

/** A test server that also serves the web export. */
export function startWebServer(port: number) {
  return startTestServer({
    environment: { PORT: String(port), WEB_DIR: String(process.env.WEB_BUILD_DIR) },
  });
}
