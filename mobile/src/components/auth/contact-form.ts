import {
  createPhoneSchema,
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
  type ContactFields,
  type ContactKind,
} from '@semestay/contract/accounts';
import { getLocales } from 'expo-localization';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod';
import { useSignInHintsStore } from '@/store/sign-in-hints';

/** The values of a ContactField. Only the input that `contactKind` selects is validated. */
export const contactFormSchema = z
  .object({
    contactKind: z.custom<ContactKind>(),
    email: z.string(),
    phone: z.string(),
    country: z.custom<CountryCode>(),
  })
  .transform((values, context): ContactFields => {
    const { contactKind, country } = values;
    const schema = contactKind === 'email' ? emailSchema : createPhoneSchema(country);
    const { data: contact, error } = schema.safeParse(values[contactKind]);
    for (const { message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', path: [contactKind], message });
    }
    return { [contactKind]: contact };
  });
export type ContactFormValues = z.input<typeof contactFormSchema>;

function getInitialCountry(): CountryCode {
  const region =
    useSignInHintsStore.getState().country ??
    getLocales().find(({ regionCode }) => regionCode)?.regionCode;
  return region && isSupportedCountry(region) ? region : 'US';
}

/** Empty, unless the previous screen handed over what was typed there. */
export function getInitialContactForm(): ContactFormValues {
  const { typedContact } = useSignInHintsStore.getState();
  return (
    typedContact ?? { contactKind: 'email', email: '', phone: '', country: getInitialCountry() }
  );
}

export const signInFormSchema = contactFormSchema.and(
  z.object({ password: existingPasswordSchema }),
);
export const signUpFormSchema = contactFormSchema.and(z.object({ password: newPasswordSchema }));
