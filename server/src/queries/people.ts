import type { Quiz } from '@semestay/contract/accounts';
import type { PeopleFilters, PersonCard, QuizComparison } from '@semestay/contract/discovery';
import type { Queryable } from '../database/queryable';
import { declareRecord, type SearchArea } from './listing-search';

export interface PersonRow extends Omit<PersonCard, 'photoUrl' | keyof QuizComparison> {
  photoId: string | null;
  quiz: Quiz;
  viewerQuiz: Quiz;
  showQuizAnswers: boolean;
  /** Selected only for a profile: the deck holds no matches. */
  matchThreadId?: string | null;
}

/** The columns of PersonRow, from `viewer` and PERSON_TABLES. */
const PERSON_COLUMNS = `
  person.id, person.name, person.photo_id, user_badges(person) AS badges,
  person.school, person.bio, city.label AS roommate_city, person.roommate_from, person.roommate_to,
  person.roommate_budget_cents, to_json(person.quiz) AS quiz, to_json(viewer.quiz) AS viewer_quiz,
  person.show_quiz_answers`;

const PERSON_TABLES = 'users person LEFT JOIN cities city ON city.id = person.roommate_city_id';

const IS_PERSON_VISIBLE = `
  person.suspended_at IS NULL AND person.deleted_at IS NULL
  AND person.id <> ALL (ARRAY(SELECT other_user_id FROM blocked_pairs WHERE user_id = viewer.id))`;

export interface PeopleSearch extends SearchArea, Omit<PeopleFilters, 'city'> {
  viewerId: string;
}

const SEARCH_FIELD_TYPES: Record<keyof PeopleSearch, string> = {
  viewerId: 'uuid',
  cityId: 'integer',
  lat: 'float8',
  lng: 'float8',
  radiusMiles: 'float8',
  from: 'date',
  to: 'date',
  minBudget: 'integer',
  maxBudget: 'integer',
  verifiedOnly: 'boolean',
  sameGender: 'boolean',
};

const SEARCH_AND_PAGE = `
  ${declareRecord('search', '$1', SEARCH_FIELD_TYPES)}
  JOIN users viewer ON viewer.id = search."viewerId"
  CROSS JOIN to_earth_point(search.lat, search.lng) AS origin,
  ${declareRecord('page', '$2', { quizDistance: 'float8', id: 'uuid', rowLimit: 'integer' })}`;

// A filter that is off and a preference that was left empty are NULL, which coalesce passes.
const MATCHES_SEARCH = `
  person.looking_for_roommates AND person.id <> viewer.id AND ${IS_PERSON_VISIBLE} AND coalesce(
    person.roommate_from <= search."to" AND person.roommate_to >= search."from"
    AND person.roommate_budget_cents BETWEEN search."minBudget" AND search."maxBudget"
    AND (person.is_verified OR NOT search."verifiedOnly")
    AND ((person.gender = viewer.gender) IS TRUE OR NOT search."sameGender")
    AND (origin IS NULL OR (person.roommate_city_id = search."cityId") IS TRUE OR (
      SELECT (to_earth_point(lat, lng) <-> origin) <= search."radiusMiles"
      FROM cities WHERE id = person.roommate_city_id
    )),
    true
  )`;

const IS_IN_DECK = `${MATCHES_SEARCH} AND person.id NOT IN (
  SELECT target_id FROM swipes WHERE user_id = ($1::json ->> 'viewerId')::uuid AND target_type = 'user'
)`;

export interface RankedPersonRow extends PersonRow {
  /** The sum of the differences from the viewer's answers, plus a fraction that breaks ties. Null without a score. */
  quizDistance: number | null;
}

/** The people with a score, ordered by quiz distance, which the index gives. */
export function listScoredPeople(
  database: Queryable,
  search: PeopleSearch,
  afterDistance: number,
  rowLimit: number,
): Promise<RankedPersonRow[]> {
  return database.queryRows(
    `SELECT ${PERSON_COLUMNS}, result.quiz_distance
     FROM ${SEARCH_AND_PAGE}, cube_subset(viewer.quiz_point, '{1,2,3,4,5,6,7,8}') viewer_answers, LATERAL (
       SELECT person.id, person.quiz_point <#> viewer_answers AS quiz_distance FROM users person
       WHERE viewer_answers IS NOT NULL AND ${IS_IN_DECK}
         AND person.quiz_point <#> viewer_answers > page."quizDistance"
       ORDER BY quiz_distance
       LIMIT page."rowLimit"
     ) result JOIN (${PERSON_TABLES}) ON person.id = result.id
     ORDER BY result.quiz_distance`,
    [search, { quizDistance: afterDistance, rowLimit }],
  );
}

/** The people without a score, ordered by id. */
export function listUnscoredPeople(
  database: Queryable,
  search: PeopleSearch,
  afterId: string,
  rowLimit: number,
): Promise<RankedPersonRow[]> {
  return database.queryRows(
    `SELECT ${PERSON_COLUMNS}, NULL AS quiz_distance
     FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT person.id FROM users person
       WHERE (person.quiz_point IS NULL OR viewer.quiz_point IS NULL) AND ${IS_IN_DECK}
         AND person.id > page.id
       ORDER BY person.id
       LIMIT page."rowLimit"
     ) result JOIN (${PERSON_TABLES}) ON person.id = result.id
     ORDER BY result.id`,
    [search, { id: afterId, rowLimit }],
  );
}

/** The people whom the viewer passed and whom `search` would otherwise show. */
export async function listPassedPersonIds(
  database: Queryable,
  search: PeopleSearch,
  rowLimit?: number,
): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT result.id FROM ${SEARCH_AND_PAGE}, LATERAL (
       SELECT person.id FROM swipes JOIN users person ON person.id = target_id
       WHERE user_id = viewer.id AND target_type = 'user' AND direction = 'pass' AND ${MATCHES_SEARCH}
       LIMIT page."rowLimit"
     ) result`,
    [search, { rowLimit }],
  );
  return rows.map(({ id }) => id);
}

export function findVisiblePerson(
  database: Queryable,
  viewerId: string,
  personId: string,
): Promise<
  (PersonRow & { lookingForRoommates: boolean; matchThreadId: string | null }) | undefined
> {
  return database.queryOptionalRow(
    `SELECT ${PERSON_COLUMNS}, person.looking_for_roommates,
       (SELECT thread_id FROM matches
        WHERE user_a = least(viewer.id, person.id) AND user_b = greatest(viewer.id, person.id)
       ) AS match_thread_id
     FROM users viewer, ${PERSON_TABLES}
     WHERE viewer.id = $1 AND person.id = $2 AND ${IS_PERSON_VISIBLE}`,
    [viewerId, personId],
  );
}
