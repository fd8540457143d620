import path from 'node:path';
import express, { type Express } from 'express';
import { z } from 'zod';
import { handleError } from '../../server/src/http/handle-error';
import { createRequestLogger } from '../../server/src/http/request-logger';
import { parseInput } from '../../server/src/refusal-error';
import { runDueWork, waitForJobs } from '../run-due-work';
import { listMessages } from '../stand-ins/message-store';
import { listOpenPayments, listProcessorRecords } from '../stand-ins/processor/payment-store';
import type { DevServer } from '../start-dev-server';
import { createProcessorRouter } from './create-processor-router';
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
    const [messages, payments, openPayments] = await Promise.all([
      listMessages(database),
      listProcessorRecords(database),
      listOpenPayments(database),
    ]);
    response.send(
      renderConsolePage({ ...links, now: clock.now(), messages, payments, openPayments }),
    );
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
  app.use('/processor', createProcessorRouter(server.standIns));

  app.use(handleError);
  return app;
}
