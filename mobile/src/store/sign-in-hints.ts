import type { CountryCode } from 'libphonenumber-js/min';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ContactFormValues } from '@/components/auth/contact-form';
import { createPersistOptions } from './persist-options';

interface SignInHints {
  /** The last choice in the country picker. */
  country: CountryCode | null;
  /** Why the server ended the last session. */
  signOutReason: string | null;
  /** What one of the signed-out screens hands to the next. It stays in memory. */
  typedContact: ContactFormValues | null;
}

export const useSignInHintsStore = create<SignInHints>()(
  persist(
    (): SignInHints => ({ country: null, signOutReason: null, typedContact: null }),
    createPersistOptions({
      name: 'semestay.sign-in-hints',
      version: 1,
      partialize: ({ typedContact, ...persistedState }) => persistedState,
    }),
  ),
);
