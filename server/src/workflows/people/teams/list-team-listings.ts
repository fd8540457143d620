import type { Page, PageQuery } from '@semestay/contract/core';
import type { TeamListing } from '@semestay/contract/teams';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import { selectTeamListings, type TeamListingRow } from '../../../queries/team-listings';
import { findTeam } from '../../../queries/teams';
import { requireFound } from '../../../refusal-error';
import { listOpenDates } from '../../listings/list-open-dates';
import { buildCoverPhotoUrl } from '../../media/photo-urls';

function toTeamListing(context: Context, row: TeamListingRow): TeamListing {
  return {
    id: row.id,
    title: row.title,
    city: row.city,
    countryCode: row.countryCode,
    priceCents: row.priceCents,
    availableFrom: row.availableFrom,
    availableTo: row.availableTo,
    spotsTotal: row.spotsTotal,
    spotsOpen: row.spotsOpen,
    openDates: listOpenDates(context, row),
    myBookingId: row.myBookingId,
    photoUrl: buildCoverPhotoUrl(context, row.coverPhotoId, 'active'),
  };
}

export async function listTeamListings(
  context: Context,
  userId: string,
  teamId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TeamListing>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const rows = await selectTeamListings(context.database, teamId, userId, beforeKey, limit + 1);
  if (rows.length === 0) requireFound(await findTeam(context.database, teamId, userId));
  return buildPage(
    rows,
    limit,
    (row) => [row.savedAt, row.id],
    (row) => toTeamListing(context, row),
  );
}
