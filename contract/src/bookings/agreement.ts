import { z } from 'zod';
import { createTextSchema } from '../core';
import { isUnpaidState, type BookingState } from './transitions';

export function getSignatureDisclosure(state: BookingState): string {
  const alternative = isUnpaidState(state)
    ? 'cancel for free before paying'
    : 'keep the current agreement by not signing';
  return (
    'I agree to sign electronically. My typed name is my signature and binds me as one on paper ' +
    `would. I can save a copy as a PDF, or ${alternative}.`
  );
}

const agreementTermsSchema = z.object({
  listingTitle: z.string(),
  tenantName: z.string(),
  providerName: z.string(),
  address: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  rentCents: z.int(),
  depositCents: z.int(),
});
export type AgreementTerms = z.infer<typeof agreementTermsSchema>;

export const agreementSchema = z.object({
  id: z.uuid(),
  bookingId: z.uuid(),
  tenantId: z.uuid(),
  providerId: z.uuid(),
  /** Counts from 1. An accepted change of signed terms makes the next version. */
  version: z.int(),
  /** When the next version took this one's place. */
  replacedAt: z.iso.datetime().nullable(),
  /** The key terms, frozen with the text. */
  terms: agreementTermsSchema,
  /** Blocks separated by a blank line. The first line of each block is its heading. */
  bodyText: z.string(),
  /** SHA-256 of `bodyText` in hex. Each signature covers it. */
  bodySha256: z.string(),
  tenantSignedName: z.string().nullable(),
  tenantSignedAt: z.iso.datetime().nullable(),
  providerSignedName: z.string().nullable(),
  providerSignedAt: z.iso.datetime().nullable(),
  locked: z.boolean(),
});
export type Agreement = z.infer<typeof agreementSchema>;

export const agreementQuerySchema = z.object({
  /** The default is the version that binds. */
  version: z.coerce
    .number('Send a version number.')
    .pipe(z.int32('Send a version number.'))
    .optional(),
});

export const signatureInputSchema = z.object({
  typedName: createTextSchema({ maxLength: 200, requiredMessage: 'Type your full name.' }),
  consent: z
    .boolean('Tick the box to sign electronically.')
    .refine((isTicked) => isTicked, 'Tick the box to sign electronically.'),
  /** The `bodySha256` of the text that the signer read. Another text is not signed. */
  expectedSha256: z.hash('sha256', { error: 'Send the SHA-256 of the text.' }).optional(),
});
export type SignatureInput = z.infer<typeof signatureInputSchema>;

/** Unifies characters that look alike and differ between keyboards. `text` must be in NFKD form. */
function foldKeyboardVariants(text: string): string {
  return text
    .replace(/[\p{Pd}\u2212]/gu, '-') // Hyphens, dashes and the minus sign
    .replace(/[\u2022\u2027\u30FB]/g, '\u00B7') // Middle dots
    .replace(/[\u0649\u06CC]/g, '\u064A') // Dotless, Persian and Arabic yeh
    .replace(/\u06A9/g, '\u0643') // Persian and Arabic kaf
    .replace(/[\u06C1\u06D5]/g, '\u0647') // Urdu, Kurdish and Arabic heh
    .replace(/\u06C3/g, '\u0629') // Urdu and Arabic teh marbuta
    .replace(/\u0326/g, '\u0327'); // Romanian comma below and cedilla
}

function normalizeName(name: string): string {
  const decomposedName = name.replace(/[‘’‛ʼʻ`´′\u05F3]/g, "'").normalize('NFKD');
  return (
    foldKeyboardVariants(decomposedName)
      // Both conversions together fold case fully: ß, ẞ and SS are equal, as are σ and ς.
      .toLowerCase()
      .toUpperCase()
      // The Turkish dotted capital İ is the upper case of i.
      .replace(/I\u0307/g, 'I')
      // U+0640, the Arabic tatweel, only stretches a word.
      .replace(/[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u0640]/gu, '')
      .normalize('NFKC')
  );
}

/** Ignores case, spacing, Unicode form and keyboard variants of a character. Accents are differences. */
export function matchesProfileName(typedName: string, profileName: string): boolean {
  const expectedName = normalizeName(profileName);
  return expectedName !== '' && normalizeName(typedName) === expectedName;
}

export function describeNameMismatch(profileName: string): string {
  return profileName === ''
    ? 'Add your full name to your profile, then sign with it.'
    : `Type your name as it is on your profile: ${profileName}`;
}

export function parseAgreementText(bodyText: string): { heading: string; text: string }[] {
  return bodyText.split('\n\n').map((block) => {
    const [heading = '', ...lines] = block.split('\n');
    return { heading, text: lines.join('\n') };
  });
}
