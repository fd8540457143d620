import type { BookingRole } from './transitions';

/** A placeholder for the name of the reader's counterpart. Users cannot type its delimiters. */
export const COUNTERPART = '\uFDD0counterpart\uFDD1';

/** Text that calls its reader "you" and the other party COUNTERPART. A string serves both readers. */
export type PartyText = string | Record<BookingRole, string>;

/** The party in `role` reads `ownText`, and the other party reads `otherText`. */
export function wordForRole(role: BookingRole, ownText: string, otherText: string): PartyText {
  return role === 'tenant'
    ? { tenant: ownText, provider: otherText }
    : { tenant: otherText, provider: ownText };
}

export function getTextForRole(text: PartyText, role: BookingRole): string {
  return typeof text === 'string' ? text : text[role];
}

/** Joins `sentences` with spaces, for each reader. Empty ones are left out. */
export function joinSentences(...sentences: PartyText[]): PartyText {
  const joinForRole = (role: BookingRole): string =>
    sentences
      .map((sentence) => getTextForRole(sentence, role))
      .filter(Boolean)
      .join(' ');
  return { tenant: joinForRole('tenant'), provider: joinForRole('provider') };
}

export function replaceCounterpart(text: string, name: string): string {
  // A replacement string would give `$&` in `name` a meaning.
  return text.replaceAll(COUNTERPART, () => name);
}
