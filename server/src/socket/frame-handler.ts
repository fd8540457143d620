import { isUtf8 } from 'node:buffer';
import {
  chatRefusals,
  inboundEventSchemas,
  socketCloseCodes,
  type Message,
} from '@semestay/contract/chat';
import { coreRefusals, limits } from '@semestay/contract/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { Context } from '../context';
import { parseInput, RefusalError } from '../refusal-error';
import { authenticateTokenHash } from '../workflows/accounts/sessions/session-tokens';
import { markThreadRead } from '../workflows/chat/mark-thread-read';
import { MessageBatcher } from '../workflows/chat/message-batcher';
import { sendMessage } from '../workflows/chat/send-message';
import type { Connection, FrameHandler } from './connection';

const frameSchema = z.object({
  event: z.object(inboundEventSchemas).keyof(),
  data: z.unknown().optional(),
});
const clientIdSchema = z.object({ data: z.object({ clientId: z.string().max(100) }) });

function parseJson(bytes: Buffer): unknown {
  try {
    return isUtf8(bytes) ? JSON.parse(bytes.toString()) : undefined;
  } catch {
    return undefined;
  }
}

export function createFrameHandler(context: Context): FrameHandler {
  const batcher = new MessageBatcher(context);
  const frameLimiter = new RateLimiterMemory({
    points: limits.writesPerAccountPerMinute,
    duration: 60,
  });

  async function assertFrameAllowed({ owner }: Connection, bytes: Buffer): Promise<void> {
    await authenticateTokenHash(context, owner.tokenHash);
    await frameLimiter.consume(owner.userId).catch(() => {
      throw new RefusalError(coreRefusals.rateLimited);
    });
    if (bytes.length > limits.socketFrameBytes) throw new RefusalError(chatRefusals.frameTooLarge);
  }

  /** Resolves with the earlier message when the frame repeats one. */
  function dispatchFrame(connection: Connection, json: unknown): Promise<Message | void> | void {
    const { userId } = connection.owner;
    const frame = frameSchema.safeParse(json).data;
    switch (frame?.event) {
      case 'message:send': {
        const input = parseInput(inboundEventSchemas[frame.event], frame.data);
        return sendMessage(context, batcher, userId, input);
      }
      case 'message:read': {
        const input = parseInput(inboundEventSchemas[frame.event], frame.data);
        return markThreadRead(context, userId, input);
      }
      case 'connection:ping':
        return connection.sendFrame({ event: 'connection:pong', data: {} });
      case undefined:
        throw new RefusalError(chatRefusals.malformedFrame);
    }
  }

  function handleFailure(connection: Connection, json: unknown, error: unknown): void {
    if (!(error instanceof RefusalError)) {
      // Closing drops the later frames too, so none of them overtakes the one that failed.
      context.logger.error({ err: error }, 'Socket frame failed');
      void connection.close(socketCloseCodes.internalError);
    } else if (error.status === coreRefusals.unauthorized.status) {
      void connection.close(socketCloseCodes.sessionEnded);
    } else {
      const { reason, message } = error.refusal;
      const clientId = clientIdSchema.safeParse(json).data?.data.clientId ?? null;
      connection.sendFrame({ event: 'message:refused', data: { clientId, reason, message } });
    }
  }

  return async (connection, bytes) => {
    const json = parseJson(bytes);
    try {
      await assertFrameAllowed(connection, bytes);
      const duplicate = await dispatchFrame(connection, json);
      if (duplicate) connection.sendFrame({ event: 'message:new', data: duplicate });
    } catch (error) {
      handleFailure(connection, json, error);
    }
  };
}
