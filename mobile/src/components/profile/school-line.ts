import type { PersonCard } from '@semestay/contract/discovery';

/** The `school` that the user typed, or null when their badge already names it. */
export function getSchoolLine({
  school,
  badges,
}: Pick<PersonCard, 'school' | 'badges'>): string | null {
  return school === badges.confirmedSchool ? null : school;
}
