import type { PersonCard } from '@semestay/contract/discovery';
import {
  formatCalendarDate,
  formatDateRange,
  formatMoney,
  toCardPhotoUrl,
} from '@semestay/contract/schemaless';
import type { IconName } from '@/components/ui';

interface PersonFact {
  icon: IconName;
  text: string;
}

export function getPortraitUrl({ photoUrl }: PersonCard): string | undefined {
  return photoUrl ? toCardPhotoUrl(photoUrl) : undefined;
}

export function getDisplayName({ name }: { name: string }): string {
  return name || 'New member';
}

function describeDates({ roommateFrom, roommateTo }: PersonCard): string | null {
  if (roommateFrom && roommateTo) return formatDateRange(roommateFrom, roommateTo);
  if (roommateFrom) return `From ${formatCalendarDate(roommateFrom)}`;
  return roommateTo && `Until ${formatCalendarDate(roommateTo)}`;
}

/** The city, dates and budget that the person filled in. */
export function listPersonFacts(person: PersonCard): PersonFact[] {
  const { roommateCity, roommateBudgetCents } = person;
  const budget =
    roommateBudgetCents === null ? null : `Up to ${formatMoney(roommateBudgetCents)} a month`;
  const facts = [
    { icon: 'location-outline', text: roommateCity },
    { icon: 'calendar-outline', text: describeDates(person) },
    { icon: 'wallet-outline', text: budget },
  ] as const;
  return facts.flatMap(({ icon, text }) => (text ? [{ icon, text }] : []));
}
