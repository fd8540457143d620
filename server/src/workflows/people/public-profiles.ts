import {
  compareQuizzes,
  type PersonCard,
  type PublicProfile,
  type QuizComparison,
} from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { extendJsonObject, JsonText } from '../../json-text';
import { selectVisiblePerson, type PersonRow } from '../../queries/people';
import { requireFound } from '../../refusal-error';
import { buildPublicPhotoUrl } from '../media/photo-urls';

type StoredCard = Omit<PersonCard, 'photoUrl' | keyof QuizComparison>;

/** Completes a stored card for one viewer. The raw quiz answers in `row` go no further. */
export function serializePersonCard(context: Context, row: PersonRow): JsonText<PersonCard> {
  return extendJsonObject(new JsonText<StoredCard>(row.cardJson), {
    photoUrl: row.photoId && buildPublicPhotoUrl(context, row.photoId),
    ...compareQuizzes(row.viewerQuiz, row.quiz),
  });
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
  const row = requireFound(await selectVisiblePerson(context.database, viewerId, personId));
  const { lookingForRoommates, matchThreadId } = row;
  return {
    ...(JSON.parse(serializePersonCard(context, row).text) as PersonCard),
    ...(!lookingForRoommates && HIDDEN_PREFERENCES),
    lookingForRoommates,
    matchThreadId,
  };
}
