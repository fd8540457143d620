import { compareQuizzes, type PersonCard, type QuizComparison } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { extendJsonObject, JsonText } from '../../json-text';
import type { PersonRow } from '../../queries/people';
import { buildPublicPhotoUrl } from '../media/photo-urls';

type StoredCard = Omit<PersonCard, 'photoUrl' | keyof QuizComparison>;

/** Completes a stored card for one viewer. The raw quiz answers in `row` go no further. */
export function serializePersonCard(context: Context, row: PersonRow): JsonText<PersonCard> {
  return extendJsonObject(new JsonText<StoredCard>(row.cardJson), {
    photoUrl: row.photoId && buildPublicPhotoUrl(context, row.photoId),
    ...compareQuizzes(row.viewerQuiz, row.quiz),
  });
}
