import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { SOCKET_PATH, SOCKET_PROTOCOL } from '@semestay/contract/chat';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../context';
import { RefusalError } from '../refusal-error';
import { authenticateToken } from '../workflows/accounts/sessions/session-tokens';
import type { ConnectionOwner } from './connection';

/** Reads the token from the subprotocols `["bearer", token]`, or throws a refusal. */
export async function authenticateUpgrade(
  context: Context,
  request: IncomingMessage,
): Promise<ConnectionOwner> {
  if (request.url?.split('?')[0] !== SOCKET_PATH) throw new RefusalError(coreRefusals.notFound);
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/ *, */) ?? [];
  if (protocol !== SOCKET_PROTOCOL || !token) throw new RefusalError(coreRefusals.unauthorized);

  const { userId, tokenHash } = await authenticateToken(context, token);
  return { userId, tokenHash };
}

export function refuseUpgrade(context: Context, socket: Duplex, error: unknown): void {
  const isRefusal = error instanceof RefusalError;
  if (!isRefusal) context.logger.error({ err: error }, 'Socket upgrade failed');
  const { status, refusal } = isRefusal ? error : new RefusalError(coreRefusals.internalError);

  const body = JSON.stringify(refusal);
  const responseLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  socket.end(responseLines.join('\r\n'), () => socket.destroy());
}
