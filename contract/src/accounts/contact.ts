import {
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { z } from 'zod';
import { normalizePastedText } from '../core';
import { emailSchema } from './email';

function parsePossibleNumber(
  digits: string,
  defaultCountry?: CountryCode,
): PhoneNumber | undefined {
  // Most countries write + as 00. Mexico dropped the 1 after its calling code in 2019.
  const internationalDigits = digits.replace(/^00/, '+').replace(/^\+521(?=\d{10}$)/, '+52');
  const nationalDigits = defaultCountry === 'MX' ? digits.replace(/^1(?=\d{10}$)/, '') : digits;
  const readings = [nationalDigits, internationalDigits].map((text) =>
    parsePhoneNumberFromString(text, { defaultCountry, extract: false }),
  );
  return (
    readings.find((reading) => reading?.isValid()) ??
    readings.find((reading) => reading?.isPossible())
  );
}

/** Parses a typed number to E.164. Without `defaultCountry` it must start with a calling code. */
export function createPhoneSchema(defaultCountry?: CountryCode): z.ZodType<string, string> {
  return z
    .string('Enter a phone number.')
    .overwrite(normalizePastedText)
    .min(1, { error: 'Enter a phone number.', abort: true })
    .regex(/^[\d\s+()./\u2010-\u2015\u2212-]+$/, {
      error: 'A phone number has digits only, no letters.',
      abort: true,
    })
    .refine(
      (typed) => defaultCountry !== undefined || /\+|^\(?00/.test(typed),
      'Start with + and the country code, such as +1 202 555 0142.',
    )
    .transform((typed, context) => {
      const phoneNumber = parsePossibleNumber(typed.replace(/[^\d+]/g, ''), defaultCountry);
      if (phoneNumber) return phoneNumber.number;
      context.addIssue({
        code: 'custom',
        message: 'That number is too short or too long for its country. Check the digits.',
      });
      return z.NEVER;
    });
}

export const contactSchema = z
  .object({ email: emailSchema.optional(), phone: createPhoneSchema().optional() })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    path: ['email'],
    error: 'Enter either an email address or a phone number.',
  });
export type ContactFields = z.infer<typeof contactSchema>;
export type ContactKind = keyof ContactFields;

export const contactLabels: Record<ContactKind, string> = { email: 'Email', phone: 'Phone number' };

/** The email address or E.164 number of `fields`, which `contactSchema` has validated. */
export function getContact(fields: ContactFields): string {
  const contact = fields.email ?? fields.phone;
  if (contact === undefined) throw new Error('Expected fields.email or fields.phone.');
  return contact;
}

export function getContactKind(contact: string): ContactKind {
  return contact.includes('@') ? 'email' : 'phone';
}

/** "+12025550142" → "+1 202 555 0142". An email address is returned unchanged. */
export function formatContact(contact: string): string {
  if (getContactKind(contact) === 'email') return contact;
  return parsePhoneNumberFromString(contact)?.formatInternational() ?? contact;
}

/** sam+1@ and sam+2@ are one mailbox, which earns one account a school badge. */
export function removeSubaddress(email: string): string {
  return email.replace(/\+.*@/, '@');
}
