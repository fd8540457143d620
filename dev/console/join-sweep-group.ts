import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { NotificationListener } from '../../server/src/database/notification-listener';
import type { DevServer } from '../start-dev-server';

const REQUEST_CHANNEL = 'sweep_requested';
const RESPONSE_CHANNEL = 'sweep_finished';
const MEMBER_PREFIX = 'semestay-dev-';
const POLL_INTERVAL_MS = 15;

export interface SweepGroup {
  /** Resolves when every dev server on the database has run its sweeps at the current time. */
  runSweepsInAllProcesses(): Promise<void>;
  leave(): Promise<void>;
}

/**
 * A sweep skips the rows that another process has locked, so one process alone cannot tell that
 * all due work is done. Members find each other by the application_name of their connections.
 */
export async function joinSweepGroup(server: DevServer): Promise<SweepGroup> {
  const { settings, logger, database } = server.context;
  const memberName = MEMBER_PREFIX + randomUUID();
  const finishedMembersByRequest = new Map<string, string[]>();

  async function answerRequest(requestId: string): Promise<void> {
    await server.standIns.clock.loadOffset();
    await server.runSweeps();
    await notifyMembers(RESPONSE_CHANNEL, JSON.stringify({ requestId, memberName }));
  }

  function notifyMembers(channel: string, payload: string): Promise<unknown> {
    return database.execute('SELECT pg_notify($1, $2)', [channel, payload]);
  }

  /** A member that ran LISTEN after `requestedAt` never received the request. */
  function countUnfinishedMembers(finishedMembers: string[], requestedAt: string): Promise<number> {
    return database.execute(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND starts_with(application_name, $1)
         AND application_name <> ALL ($2) AND query_start < $3`,
      [MEMBER_PREFIX, finishedMembers, requestedAt],
    );
  }

  const listenerUrl = new URL(settings.DATABASE_URL);
  listenerUrl.searchParams.set('application_name', memberName);
  const listener = new NotificationListener(listenerUrl.href, logger);
  listener.subscribe(
    REQUEST_CHANNEL,
    (requestId) => void answerRequest(requestId).catch(console.error),
  );
  listener.subscribe(RESPONSE_CHANNEL, (payload) => {
    const response = JSON.parse(payload) as { requestId: string; memberName: string };
    finishedMembersByRequest.get(response.requestId)?.push(response.memberName);
  });
  await listener.connect();

  return {
    async runSweepsInAllProcesses() {
      const requestId = randomUUID();
      const finishedMembers: string[] = [];
      finishedMembersByRequest.set(requestId, finishedMembers);
      const { now } = await database.queryRow<{ now: string }>('SELECT now()::text');
      await notifyMembers(REQUEST_CHANNEL, requestId);
      while (await countUnfinishedMembers(finishedMembers, now)) await sleep(POLL_INTERVAL_MS);
      finishedMembersByRequest.delete(requestId);
    },
    leave: () => listener.close(),
  };
}
