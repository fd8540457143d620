/**
 * A sender rejects with this when no retry can succeed: an unknown mailbox, a landline, a dead push
 * id. The message is logged, so it must not name the recipient.
 */
export class PermanentDeliveryError extends Error {}
