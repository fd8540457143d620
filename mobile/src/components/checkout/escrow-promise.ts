import { DISPUTE_WINDOW_HOURS } from '@semestay/contract/schemaless';

/** The agreement's escrow clause, addressed to the tenant. */
export const TENANT_ESCROW_PROMISE =
  'We hold your first payment in escrow until you confirm move-in. ' +
  `If something is wrong, report it within ${DISPUTE_WINDOW_HOURS} hours of your start date: ` +
  `${DISPUTE_WINDOW_HOURS} hours of silence counts as confirmation.`;
