import { isDeepStrictEqual } from 'node:util';
import { coreRefusals } from '@semestay/contract/core';
import {
  viewingLimits,
  viewingRefusals,
  type Viewing,
  type ViewingChoice,
  type ViewingProposal,
} from '@semestay/contract/viewings';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { JobType } from '../../../database/job-queue';
import * as queries from '../../../queries/viewings';
import { createFieldRefusal, RefusalError, requireFound } from '../../../refusal-error';
import { consumeQuota } from '../../operations/quotas';
import { announceReminder, announceStatus, type ViewingChange } from './announce-viewing';
import { isViewingLive, toViewing } from './read-viewings';

const REMINDER_NOTICE_HOURS = 1;
/** A viewing stays in the chat for this long after its start, for someone who joins late. */
const GRACE_HOURS = 1;
const REMINDERS_PER_PASS = 100;

/** Queued by triggers on blocks, suspensions, deletions and takedowns. */
export const cancelClosedViewingsJob: JobType<{ userId: string }> = {
  name: 'cancel_closed_viewings',
};

async function lockViewingThread(
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<queries.ViewingThread> {
  await queries.lockThread(transaction, userId, threadId);
  return requireFound(await queries.findViewingThread(transaction, userId, threadId));
}

function changeViewing<Result>(
  context: Context,
  userId: string,
  viewingId: string,
  applyChange: (change: ViewingChange) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const { threadId } = requireFound(await queries.findViewing(transaction, viewingId));
    const thread = await lockViewingThread(transaction, userId, threadId);
    // Read again, to see what the previous holder of the lock wrote.
    const viewing = requireFound(await queries.findViewing(transaction, viewingId));
    return applyChange({ context, transaction, thread, viewing });
  });
}

function assertTimesInRange(times: string[], now: Date): void {
  const latestTime = addHours(now, viewingLimits.daysAhead * 24);
  if (times.some((time) => new Date(time) <= now || new Date(time) > latestTime)) {
    throw createFieldRefusal(viewingRefusals.timeOutOfRange, 'times');
  }
}

function isRepeat(viewing: queries.ViewingRow, userId: string, proposal: ViewingProposal): boolean {
  return viewing.proposerId === userId && isDeepStrictEqual({ ...viewing, ...proposal }, viewing);
}

export function proposeViewing(
  context: Context,
  userId: string,
  threadId: string,
  proposal: ViewingProposal,
): Promise<Viewing> {
  return context.database.runTransaction(async (transaction) => {
    const thread = await lockViewingThread(transaction, userId, threadId);
    if (!thread.isOpen) throw new RefusalError(viewingRefusals.unavailable);
    const now = context.clock.now();
    const current = await queries.findLiveViewing(transaction, threadId, now);
    if (current && isRepeat(current, userId, proposal)) return toViewing(context, current);
    if (current?.startsAt) throw new RefusalError(viewingRefusals.alreadyConfirmed);
    assertTimesInRange(proposal.times, now);
    await consumeQuota(context, transaction, {
      name: 'viewingProposalsPerPersonPerDay',
      noun: 'viewing proposals to one person',
      subjectIds: [userId, thread.counterpartId],
    });

    if (current) await queries.markViewingCancelled(transaction, current.id);
    const viewing = await queries.insertViewing(transaction, thread, proposal, now);
    await announceStatus({ context, transaction, thread, viewing }, userId);
    return toViewing(context, viewing);
  });
}

export function confirmViewing(
  context: Context,
  userId: string,
  viewingId: string,
  { startsAt, location }: ViewingChoice,
): Promise<Viewing> {
  return changeViewing(context, userId, viewingId, async (change) => {
    const current = toViewing(context, change.viewing);
    if (current.proposerId === userId) throw new RefusalError(coreRefusals.wrongParty);
    if (!change.thread.isOpen || !isViewingLive(context, change.viewing)) {
      throw new RefusalError(viewingRefusals.notOpen);
    }
    if (current.startsAt === startsAt) return current;
    if (current.startsAt) throw new RefusalError(viewingRefusals.alreadyConfirmed);
    if (!current.times.includes(startsAt)) throw new RefusalError(viewingRefusals.notOpen);

    const remindAt = subHours(startsAt, REMINDER_NOTICE_HOURS);
    const viewing = await queries.markViewingConfirmed(change.transaction, viewingId, {
      startsAt,
      location: current.location || location,
      expiresAt: addHours(startsAt, GRACE_HOURS),
      remindAt: remindAt > context.clock.now() ? remindAt : null,
    });
    await announceStatus({ ...change, viewing }, userId);
    return toViewing(context, viewing);
  });
}

async function applyCancellation(change: ViewingChange, actorId: string | null): Promise<void> {
  if (!isViewingLive(change.context, change.viewing)) return;
  const viewing = await queries.markViewingCancelled(change.transaction, change.viewing.id);
  await announceStatus({ ...change, viewing }, actorId);
}

export function cancelViewing(context: Context, userId: string, viewingId: string): Promise<void> {
  return changeViewing(context, userId, viewingId, (change) => applyCancellation(change, userId));
}

export async function cancelClosedViewings(
  context: Context,
  { userId }: { userId: string },
): Promise<void> {
  const { database, clock } = context;
  for (const { id } of await queries.listLiveViewings(database, userId, clock.now())) {
    await changeViewing(context, userId, id, async (change) => {
      if (!change.thread.isOpen) await applyCancellation(change, null);
    });
  }
}

export async function sendViewingReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  const dueViewings = await queries.listViewingsToRemind(context.database, now, REMINDERS_PER_PASS);
  for (const { id, proposerId } of dueViewings) {
    await changeViewing(context, proposerId, id, async (change) => {
      const { remindAt, startsAt } = change.viewing;
      if (!remindAt || !startsAt) return;
      await queries.markViewingReminded(change.transaction, id);
      if (change.thread.isOpen && new Date(startsAt) > now) await announceReminder(change);
    });
  }
}

export function setTimeZone(context: Context, userId: string, timeZone: string): Promise<void> {
  return queries.updateTimeZone(context.database, userId, timeZone);
}
