import type { PersonCard, PublicProfile } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import { selectVisiblePerson } from '../../queries/people';
import { requireFound } from '../../refusal-error';
import { serializePersonCard } from './serialize-person-card';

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
