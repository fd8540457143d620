import type { Context } from '../../../context';
import type { Queryable } from '../../../database/queryable';
import { findPayerAccess, type PayerAccess } from '../../../queries/payers';
import { computeSignature, isSignatureValid } from '../../../signatures';

/** The page of the link, or of the payer, that has this `id`. */
export function buildPayerUrl(context: Context, id: string): string {
  return `${context.settings.PUBLIC_URL}/pay?token=${id}.${computeSignature(context, `payer:${id}`)}`;
}

/** Returns the id of the token's link or payer, or undefined when its signature is invalid. */
export function verifyPayerToken(context: Context, token: string): string | undefined {
  const [id = '', signature = ''] = token.split('.');
  return isSignatureValid(context, `payer:${id}`, signature) ? id : undefined;
}

/** Returns undefined for a wrong token, a revoked link and a booking that has ended. */
export async function resolvePayerToken(
  context: Context,
  database: Queryable,
  token: string,
): Promise<PayerAccess | undefined> {
  const id = verifyPayerToken(context, token);
  return id ? findPayerAccess(database, id) : undefined;
}
