import { codeRules } from '@semestay/contract/schemaless';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persist-options';
import { useSessionStore } from './session';

/** The latest code that this device asked for. The code itself is never stored. */
export interface SentCode {
  challengeId: string;
  contact: string;
  /** The route of its code entry screen. */
  pathname: string;
  /** In milliseconds, by the device's clock. */
  sentAt: number;
  isEntryOpen: boolean;
}

interface SentCodeState {
  sentCode: SentCode | null;
}

export const useSentCodeStore = create<SentCodeState>()(
  persist(
    (): SentCodeState => ({ sentCode: null }),
    createPersistOptions({ name: 'semestay.sent-code', version: 1 }),
  ),
);

export function selectUnexpiredCode({ sentCode }: SentCodeState): SentCode | null {
  const ageMinutes = differenceInMinutes(Date.now(), sentCode?.sentAt ?? 0);
  return ageMinutes < codeRules.lifetimeMinutes ? sentCode : null;
}

export function updateSentCode(changes: Partial<SentCode>): void {
  useSentCodeStore.setState(({ sentCode }) => ({
    sentCode: sentCode && { ...sentCode, ...changes },
  }));
}

export function clearSentCode(): void {
  useSentCodeStore.setState({ sentCode: null });
}

// A code from before a sign-in or a sign-out is not for whoever uses the device after it.
useSessionStore.subscribe(({ userId }, previous) => {
  if (previous.isRestored && userId !== previous.userId) clearSentCode();
});
