import type { Resource } from '@semestay/contract/chat';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { alertKeys } from '../api/alerts';
import { bookingKeys } from '../api/bookings';
import { deckKeys } from '../api/deck';
import { listingKeys } from '../api/listings';
import { meKey } from '../api/me';
import { payoutKeys } from '../api/payouts';
import { peopleKeys } from '../api/people';
import { queryClient } from '../api/query-client';
import { getReadPause } from '../api/read-pause';
import { scheduleRefresh } from '../api/refresh-queries';
import { blockKeys } from '../api/safety';
import { savedKeys } from '../api/saved';
import { serverInfoQuery } from '../api/server-info';
import { teamKeys } from '../api/teams';
import { threadKeys } from '../api/threads';

/** The queries that show each resource. */
const queryKeysByResource: Record<Resource, QueryKey[]> = {
  account: [meKey],
  alerts: [alertKeys.all],
  bookings: [bookingKeys.all, payoutKeys.all],
  listings: [listingKeys.all, savedKeys.all, teamKeys.allListings],
  people: [peopleKeys.profiles, blockKeys.all],
  search: [deckKeys.all],
  teams: [teamKeys.all],
  threads: [threadKeys.all, alertKeys.unreadCounts],
};

export function refreshResources(resources: Resource[]): void {
  scheduleRefresh(...resources.flatMap((resource) => queryKeysByResource[resource]));
}

function listCatchUpKeys(): QueryKey[] {
  // Searches wait for the next focus: after a server restart, every device would send one at once.
  const { search, ...otherKeys } = queryKeysByResource;
  const keys = [serverInfoQuery.queryKey, ...Object.values(otherKeys).flat()];
  // A query under two of the keys would be fetched twice.
  return keys.filter((key) => !keys.some((other) => other !== key && partialMatchKey(key, other)));
}

/** Refetches what an event could have changed while none was received. */
export function catchUpQueries(): void {
  if (!getReadPause()) return scheduleRefresh(...listCatchUpKeys());
  // A paused request has read nothing yet, so no second one needs to follow it.
  for (const queryKey of listCatchUpKeys()) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}
