import { compareQuizzes, type PersonCard, type PublicProfile } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { findVisiblePerson, type PersonRow } from '../../queries/people';
import { requireFound } from '../../refusal-error';
import { buildPublicPhotoUrl } from '../media/photo-urls';

/** The quiz answers in `row` go no further. Topics need a match or the person's consent. */
export function toPersonCard(context: Context, row: PersonRow): PersonCard {
  const { compatibility, agreesOn, differsOn } = compareQuizzes(row.viewerQuiz, row.quiz);
  const showsTopics = row.showQuizAnswers || Boolean(row.matchThreadId);
  return {
    id: row.id,
    name: row.name,
    photoUrl: row.photoId && buildPublicPhotoUrl(context, row.photoId),
    badges: row.badges,
    school: row.school,
    bio: row.bio,
    roommateCity: row.roommateCity,
    roommateFrom: row.roommateFrom,
    roommateTo: row.roommateTo,
    roommateBudgetCents: row.roommateBudgetCents,
    compatibility,
    agreesOn: showsTopics ? agreesOn : [],
    differsOn: showsTopics ? differsOn : [],
  };
}

const HIDDEN_PREFERENCES = {
  roommateCity: null,
  roommateFrom: null,
  roommateTo: null,
  roommateBudgetCents: null,
};

export async function getPublicProfile(
  context: Context,
  viewerId: string,
  personId: string,
): Promise<PublicProfile> {
  const row = requireFound(await findVisiblePerson(context.database, viewerId, personId));
  const { lookingForRoommates, matchThreadId } = row;
  return {
    lookingForRoommates,
    matchThreadId,
    ...toPersonCard(context, row),
    ...(!lookingForRoommates && HIDDEN_PREFERENCES),
  };
}
