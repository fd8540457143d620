import path from 'node:path';
import express, { type Express } from 'express';
import { z } from 'zod';
import { handleError } from '../../server/src/http/handle-error';
import { createRequestLogger } from '../../server/src/http/request-logger';
import { parseInput } from '../../server/src/refusal-error';
import { runDueWork, waitForJobs } from '../run-due-work';
import { listProcessorRecords } from '../stand-ins/local-payment-processor';
import { listMessages } from '../stand-ins/message-store';
import { callKinds, planOutcome } from '../stand-ins/planned-outcomes';
import type { DevServer } from '../start-dev-server';
import type { SweepGroup } from './join-sweep-group';
import { renderConsolePage, type ConsoleLinks } from './render-console-page';

const messageQuerySchema = z.object({
  // An unescaped + in a query string arrives as a space.
  to: z
    .string()
    .transform((recipient) => recipient.replaceAll(' ', '+'))
    .optional(),
});
const clockSchema = z.object({
  now: z.union([z.iso.datetime({ offset: true }), z.iso.date()], 'now must be an ISO 8601 time.'),
});
const failureSchema = z.object({ kind: z.enum(callKinds) });

export function createConsoleApp(
  server: DevServer,
  sweepGroup: SweepGroup,
  links: ConsoleLinks,
): Express {
  const { database, clock } = server.standIns;
  const app = express();
  app.use(createRequestLogger(server.context.logger), express.json());
  app.use(express.static(path.join(import.meta.dirname, 'public')));

  app.get('/', async (_request, response) => {
    const [messages, payments] = await Promise.all([
      listMessages(database),
      listProcessorRecords(database),
    ]);
    response.send(renderConsolePage({ ...links, now: clock.now(), messages, payments }));
  });
  app.get('/messages', async (request, response) => {
    const { to } = parseInput(messageQuerySchema, request.query);
    await waitForJobs(database);
    response.json({ items: await listMessages(database, to) });
  });
  app.post('/clock', async (request, response) => {
    await clock.setTime(new Date(parseInput(clockSchema, request.body).now));
    await sweepGroup.runSweepsInAllProcesses();
    // Sweeps queue jobs, and a finished job can make more work due.
    await waitForJobs(database);
    await runDueWork(server);
    response.json({ now: clock.now() });
  });
  app.get('/processor', async (_request, response) => {
    response.json({ items: await listProcessorRecords(database) });
  });
  app.post('/processor/fail-next', async (request, response) => {
    const { kind } = parseInput(failureSchema, request.body);
    await planOutcome(database, kind, 'failure');
    response.json({ kind });
  });

  app.use(handleError);
  return app;
}
