import { startDevServer, type DevServerOptions } from '../../dev/start-dev-server';

/** The body of a child process entry. See `startServerProcess`. */
export async function runServerEntry(overrideServices?: DevServerOptions['overrideServices']) {
  // The IPC channel closes when the test process dies, so no child outlives it.
  process.once('disconnect', () => process.exit(1));
  process.channel?.unref();
  const server = await startDevServer({
    environment: process.env as DevServerOptions['environment'],
    overrideServices,
  });
  process.once('SIGTERM', server.stop);
}
