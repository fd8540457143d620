import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate. The server reserves the noncharacters
// U+FDD0 and U+FDD1 for references in stored text.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF\uFDD0\uFDD1]/u;

interface TextRules {
  /** Maximum length in Unicode code points, as PostgreSQL's char_length counts. */
  maxLength: number;
  /** When set, empty text is refused with this message. */
  requiredMessage?: string;
}

export function countCharacters(text: string): number {
  return [...text].length;
}

/** The base schema of every string that a user types. It trims outer whitespace. */
export function createTextSchema({ maxLength, requiredMessage }: TextRules): z.ZodString {
  return z
    .string(requiredMessage ?? 'Enter text here.')
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'This holds a NUL or broken character that cannot be saved. Type it again.',
    )
    .meta({ maxLength });
}

/** "٩" → "9". Unicode encodes the digits of each script as a run from 0 to 9, and runs may adjoin. */
function toAsciiDigit(digit: string): string {
  const codePoint = Number(digit.codePointAt(0));
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Typed or pasted text can hold full-width characters, direction marks and digits of any script. */
export function normalizePastedText(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/(?![0-9])\p{Nd}/gu, toAsciiDigit)
    .trim();
}
