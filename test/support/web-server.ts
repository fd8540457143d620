import { createDataReset } from './data-reset';
import { startTestServer, TEST_START_TIME } from './test-server';

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;

/** A test server that also serves the web export, and that tests can use one after another. */
export async function startWebServer() {
  const server = await startTestServer({
    environment: { WEB_DIR: String(process.env.WEB_BUILD_DIR) },
  });
  const resetData = await createDataReset(server.database);
  return {
    ...server,
    /** Deletes all that earlier tests stored, restores the stand-ins and sets the clock back. */
    async resetState() {
      Object.assign(server.context, server.devServer.standIns.services);
      await server.runDueWork();
      await resetData();
      await server.devServer.standIns.clock.setTime(new Date(TEST_START_TIME));
    },
  };
}
