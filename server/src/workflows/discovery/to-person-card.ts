import { compareQuizzes, type PersonCard } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { PersonRow } from '../../queries/people';
import { toUserSummary } from '../users/to-user-summary';

/** Names each field, because `row` also holds raw quiz answers. */
export function toPersonCard(context: Context, row: PersonRow): PersonCard {
  const { id, name, photoUrl, badges } = toUserSummary(context, row.summary);
  const { compatibility, agreesOn, differsOn } = compareQuizzes(row.viewerQuiz, row.quiz);
  return {
    id,
    name,
    photoUrl,
    badges,
    school: row.school,
    bio: row.bio,
    roommateCity: row.roommateCity,
    roommateFrom: row.roommateFrom,
    roommateTo: row.roommateTo,
    roommateBudgetCents: row.roommateBudgetCents,
    compatibility,
    agreesOn,
    differsOn,
  };
}
