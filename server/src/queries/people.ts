import type { Quiz } from '@semestay/contract/accounts';
import type { PeopleFilters } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';

export interface PersonRow {
  /** The result of the SQL function render_person_card. */
  cardJson: string;
  photoId: string | null;
  quiz: Quiz;
  viewerQuiz: Quiz;
}

export type PeopleSortKey = [quizDistance: number, personId: string];

const VIEWER_QUIZ_COLUMN = '(SELECT to_json(quiz) FROM users WHERE id = $1) AS viewer_quiz';

export function selectPeoplePage(
  database: Queryable,
  viewerId: string,
  search: PeopleFilters & { cityId?: number },
  afterKey: PeopleSortKey,
  rowLimit: number,
): Promise<(PersonRow & { distance: number; personId: string })[]> {
  return database.queryRows(
    `SELECT page.distance, page.person_id, card_json, photo_id, quiz, ${VIEWER_QUIZ_COLUMN}
     FROM list_people_page($1, json_populate_record(NULL::people_search, $2), $3, $4, $5) page
     JOIN roommate_seekers ON area_id = -1 AND user_id = page.person_id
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
    `SELECT render_person_card(person) AS card_json, photo_id, to_json(quiz) AS quiz,
       ${VIEWER_QUIZ_COLUMN}, looking_for_roommates,
       (SELECT thread_id FROM matches
        WHERE user_a = least($1, person.id) AND user_b = greatest($1, person.id)) AS match_thread_id
     FROM users person
     WHERE person.id = $2 AND person.suspended_at IS NULL AND person.deleted_at IS NULL
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2)`,
    [viewerId, personId],
  );
}
