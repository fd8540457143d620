import type { Queryable } from '../../server/src/database/queryable';
import type {
  IdentityCheckState,
  IdentityVerifier,
} from '../../server/src/ports/identity-verifier';
import { consumePlannedOutcome } from './planned-outcomes';

type CheckOutcome = IdentityCheckState['status'];

async function getInitialOutcome(database: Queryable): Promise<CheckOutcome> {
  const plannedOutcome = await consumePlannedOutcome(database, 'identity');
  if (!plannedOutcome) return 'verified';
  return plannedOutcome === 'failure' ? 'failed' : 'pending';
}

/** Checks no document. A check is verified at its first poll, unless its page or a plan says otherwise. */
export function createLocalIdentityVerifier(
  database: Queryable,
  pagesUrl: string,
): IdentityVerifier {
  const getPageUrl = (checkId: string): string => `${pagesUrl}/identity/${checkId}`;
  return {
    async startCheck({ returnUrl }) {
      const { id } = await database.queryRow<{ id: string }>(
        'INSERT INTO stand_ins.identity_checks (outcome, return_url) VALUES ($1, $2) RETURNING id',
        [await getInitialOutcome(database), returnUrl],
      );
      return { checkId: id, url: getPageUrl(id) };
    },
    async getCheck(checkId) {
      const { status } = await database.queryRow<{ status: CheckOutcome }>(
        'SELECT outcome AS status FROM stand_ins.identity_checks WHERE id = $1',
        [checkId],
      );
      return status === 'pending' ? { status, url: getPageUrl(checkId) } : { status };
    },
  };
}

export function setCheckOutcome(
  database: Queryable,
  checkId: string,
  outcome: CheckOutcome,
): Promise<{ returnUrl: string } | undefined> {
  return database.queryOptionalRow(
    'UPDATE stand_ins.identity_checks SET outcome = $2 WHERE id::text = $1 RETURNING return_url',
    [checkId, outcome],
  );
}
