import { hash, verify } from '@node-rs/argon2';
import { accountRefusals } from '@semestay/contract/accounts';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldRefusal } from '../../../refusal-error';

/** The dictionary omits repeats and sequences, which its own library matches by pattern. */
const COMMON_PATTERN = /^(?:(.)\1{0,19}|0123456789|0987654321|9876543210|abcdefghij)$/;

function isCommonPassword(password: string): boolean {
  const lowercase = password.toLowerCase();
  return COMMON_PATTERN.test(lowercase) || dictionary.passwords.includes(lowercase);
}

export function assertUncommonPassword(password: string, field = 'password'): void {
  if (isCommonPassword(password)) throw createFieldRefusal(accountRefusals.commonPassword, field);
}

/** Hashes with Argon2id, the library's default. A common password is refused under `field`. */
export async function hashNewPassword(password: string, field = 'password'): Promise<string> {
  assertUncommonPassword(password, field);
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
