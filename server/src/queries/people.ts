import type { Quiz } from '@semestay/contract/accounts';
import type { PeopleFilters, PersonCard } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';
import type { UserSummaryRow } from './user-summary-row';

export interface PersonRow extends Pick<
  PersonCard,
  'school' | 'bio' | 'roommateCity' | 'roommateFrom' | 'roommateTo' | 'roommateBudgetCents'
> {
  summary: UserSummaryRow;
  quiz: Quiz;
  viewerQuiz: Quiz;
}

export type PeopleSortKey = [quizDistance: number, personId: string];

const PERSON_COLUMNS = `user_summary(person) AS summary, person.school, person.bio,
  (SELECT label FROM cities WHERE id = person.roommate_city_id) AS roommate_city,
  person.roommate_from, person.roommate_to, person.roommate_budget_cents,
  to_json(person.quiz) AS quiz, (SELECT to_json(quiz) FROM users WHERE id = $1) AS viewer_quiz`;

export function selectPeoplePage(
  database: Queryable,
  viewerId: string,
  search: PeopleFilters & { cityId?: number },
  afterKey: PeopleSortKey,
  rowLimit: number,
): Promise<(PersonRow & { distance: number })[]> {
  return database.queryRows(
    `SELECT ${PERSON_COLUMNS}, page.distance
     FROM list_people_page($1, json_populate_record(NULL::people_search, $2), $3, $4, $5) page
     JOIN users person ON person.id = page.person_id
     ORDER BY page.distance, page.person_id`,
    [viewerId, search, ...afterKey, rowLimit],
  );
}

/** Returns undefined for a person who is hidden from the viewer. */
export function selectVisiblePerson(
  database: Queryable,
  viewerId: string,
  personId: string,
): Promise<
  (PersonRow & { lookingForRoommates: boolean; matchThreadId: string | null }) | undefined
> {
  return database.queryOptionalRow(
    `SELECT ${PERSON_COLUMNS}, person.looking_for_roommates,
       (SELECT thread_id FROM matches
        WHERE user_a = least($1, person.id) AND user_b = greatest($1, person.id)) AS match_thread_id
     FROM users person
     WHERE person.id = $2 AND person.suspended_at IS NULL AND person.deleted_at IS NULL
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2)`,
    [viewerId, personId],
  );
}
