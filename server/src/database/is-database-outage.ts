import pg from 'pg';

/** SQLSTATE codes for a failed connection, a shutdown, a start-up and too many connections. */
const OUTAGE_SQLSTATE = /^(0800.|57P0[1-3]|53300)$/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives its own connection errors no code. */
const DRIVER_ERROR_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded|^Query read timeout/;

/** Whether `error` means that PostgreSQL is unreachable, as opposed to a failed statement. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' || NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}
