import type { Queryable } from '../../server/src/database/queryable';
import type {
  IdentityCheckStatus,
  IdentityVerifier,
} from '../../server/src/ports/identity-verifier';
import { consumePlannedFailure } from './planned-failures';

/** Checks no document. A started check is verified at its first poll, unless a failure is planned. */
export function createLocalIdentityVerifier(database: Queryable): IdentityVerifier {
  return {
    async startCheck() {
      const outcome = (await consumePlannedFailure(database, 'identity')) ? 'failed' : 'verified';
      return database.queryRow(
        'INSERT INTO stand_ins.identity_checks (outcome) VALUES ($1) RETURNING id AS check_id',
        [outcome],
      );
    },
    async getCheckStatus(checkId) {
      const check = await database.queryRow<{ outcome: IdentityCheckStatus }>(
        'SELECT outcome FROM stand_ins.identity_checks WHERE id = $1',
        [checkId],
      );
      return check.outcome;
    },
  };
}
