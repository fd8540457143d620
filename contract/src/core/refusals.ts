export interface RefusalDefinition {
  readonly status: number;
  readonly reason: string;
  readonly message: string;
}

export type RefusalDefinitions = Record<string, RefusalDefinition>;

export const coreRefusals = {
  invalidInput: { status: 400, reason: 'invalid_input', message: 'Check what you entered.' },
  malformedRequest: {
    status: 400,
    reason: 'malformed_request',
    message: 'The request could not be read. Send a valid URL and a UTF-8 JSON body.',
  },
  unauthorized: { status: 401, reason: 'unauthorized', message: 'Please sign in again.' },
  wrongParty: { status: 403, reason: 'wrong_party', message: 'This is not yours to do.' },
  notFound: {
    status: 404,
    reason: 'not_found',
    message: 'We could not find that. It may have been removed, or the link may be old.',
  },
  bodyTooLarge: {
    status: 413,
    reason: 'body_too_large',
    message: 'That is too much to send at once. The limit is 64 kB.',
  },
  rateLimited: {
    status: 429,
    reason: 'rate_limited',
    message: 'Too many tries. Wait a little, then try again.',
  },
  quotaExceeded: { status: 429, reason: 'quota_exceeded', message: 'You have reached a limit.' },
  internalError: {
    status: 500,
    reason: 'internal_error',
    message: 'Something went wrong on our side. Please try again in a moment.',
  },
  paymentsNotSetUp: {
    status: 503,
    reason: 'payments_not_set_up',
    message: 'Payments are not set up on this server.',
  },
  identityNotSetUp: {
    status: 503,
    reason: 'identity_not_set_up',
    message: 'Identity checks are not set up on this server.',
  },
  smsNotSetUp: {
    status: 503,
    reason: 'sms_not_set_up',
    message: 'Text messages are not set up on this server. Use an email address.',
  },
} as const satisfies RefusalDefinitions;
