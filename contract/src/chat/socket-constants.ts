export const SOCKET_PATH = '/socket';
/** The first subprotocol. The second is the session token. */
export const SOCKET_PROTOCOL = 'bearer';

export const socketCloseCodes = {
  internalError: 1011,
  serverRestart: 1012,
  sessionEnded: 4401,
} as const;
