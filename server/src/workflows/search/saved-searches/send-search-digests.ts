import { subHours } from 'date-fns/subHours';
import type { Context } from '../../../context';
import type { Mail } from '../../../ports/mailer';
import { listUserSavedSearches } from '../../../queries/search-alerts';
import {
  claimDueDigests,
  listAnnouncedListings,
  markDigestSent,
  type AnnouncedListing,
} from '../../../queries/search-digests';
import { queueMail } from '../../alerts/delivery';
import { buildUnexpiredSearches, describeListing } from './send-search-alerts';

const DIGEST_INTERVAL_HOURS = 24;
// A backlog is spread over several passes, so that it delays no other sweep.
const DIGESTS_PER_PASS = 100;

function buildDigestMail(
  context: Context,
  listings: AnnouncedListing[],
  unsubscribeToken: string,
): Omit<Mail, 'to'> {
  const { PUBLIC_URL } = context.settings;
  const unsubscribeUrl = `${PUBLIC_URL}/unsubscribe?token=${unsubscribeToken}`;
  const paragraphs = [
    'New on Semestay for your saved searches:',
    ...listings.map(
      (listing) =>
        `${describeListing(listing)} · ${listing.city}\n${PUBLIC_URL}/app/listing/${listing.id}`,
    ),
    `We send at most one of these emails a day. Unsubscribe: ${unsubscribeUrl}`,
  ];
  return {
    subject:
      listings.length === 1
        ? 'A new place matches your search'
        : `${listings.length} new places match your search`,
    text: `${paragraphs.join('\n\n')}\n`,
    unsubscribeUrl,
  };
}

export function sendSearchDigests(context: Context): Promise<void> {
  const now = context.clock.now();
  const sentBefore = subHours(now, DIGEST_INTERVAL_HOURS);
  return context.database.runTransaction(async (transaction) => {
    for (const digest of await claimDueDigests(transaction, sentBefore, DIGESTS_PER_PASS)) {
      // Since a match was found, its listing may have been edited and its search deleted.
      const savedSearches = await listUserSavedSearches(transaction, digest.userId);
      const listings = await listAnnouncedListings(
        transaction,
        buildUnexpiredSearches(savedSearches, now),
        digest.listingIds,
      );
      if (!digest.email || listings.length === 0) continue;
      await queueMail(transaction, {
        to: digest.email,
        ...buildDigestMail(context, listings, digest.unsubscribeToken),
      });
      await markDigestSent(transaction, digest.userId, now);
    }
  });
}
