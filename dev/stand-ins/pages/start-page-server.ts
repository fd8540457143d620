import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Router } from 'express';
import type { Logger } from 'pino';
import { handleError } from '../../../server/src/http/handle-error';
import { createRequestLogger } from '../../../server/src/http/request-logger';
import { listenOnPort } from '../../../server/src/lifecycle/listen-on-port';

export interface PageAddress {
  host: string;
  /** Zero takes a free port. */
  port: number;
}

interface PageServer {
  url: string;
  stop(): void;
}

/** The vendors' pages have an origin of their own, which a phone must be able to reach. */
export async function startPageServer(
  routers: Router[],
  address: PageAddress,
  logger: Logger,
): Promise<PageServer> {
  const app = express();
  app.use(createRequestLogger(logger), express.urlencoded(), ...routers, handleError);
  const server = createServer(app);
  await listenOnPort(server, 'VENDOR_PAGES_PORT', address);
  return {
    url: `http://${address.host}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
