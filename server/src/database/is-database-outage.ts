import pg from 'pg';
import { isLockConflict } from './lock-retries';
import { QueueTimeoutError } from './queue-timeout-error';

/** SQLSTATE codes for a failed connection, a shutdown, a start-up and too many connections. */
const OUTAGE_SQLSTATE = /^(0800.|57P0[1-3]|53300)$/;
/** SQLSTATE codes for the statement and idle-transaction timeouts. */
const TIMEOUT_SQLSTATE = /^(57014|25P03)$/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives its own connection errors no code. */
const DRIVER_ERROR_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded/;

/** Whether `error` means that PostgreSQL is unreachable or too busy, as opposed to a failed statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof QueueTimeoutError) return true;
  if (error instanceof pg.DatabaseError) {
    const { code = '' } = error;
    return OUTAGE_SQLSTATE.test(code) || TIMEOUT_SQLSTATE.test(code) || isLockConflict(error);
  }
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' || NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}
