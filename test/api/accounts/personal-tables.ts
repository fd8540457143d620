interface TableHandling {
  /** The export section that holds the table's rows. Omitted for a derived or short-lived table. */
  section?: string;
  /** `deleted`: no row names the account afterwards. `emptied`: rows stay without its content. */
  onDeletion: 'deleted' | 'emptied' | 'kept';
}

/** Every table with a foreign key to `users`. A new one needs a line here, and code to match. */
export const personalTables: Record<string, TableHandling> = {
  alerts: { section: 'alerts', onDeletion: 'deleted' },
  blocks: { section: 'blocks', onDeletion: 'deleted' },
  bookings: { section: 'bookings', onDeletion: 'kept' },
  challenges: { onDeletion: 'deleted' },
  identity_checks: { section: 'identityChecks', onDeletion: 'deleted' },
  listing_viewers: { section: 'openedListings', onDeletion: 'deleted' },
  listings: { section: 'listings', onDeletion: 'emptied' },
  matches: { section: 'matches', onDeletion: 'deleted' },
  media: { section: 'photos', onDeletion: 'deleted' },
  missing_payout_accounts: { onDeletion: 'deleted' },
  notification_settings: { section: 'notificationSettings', onDeletion: 'deleted' },
  payments: { section: 'payments', onDeletion: 'kept' },
  payouts: { section: 'payouts', onDeletion: 'kept' },
  reports: { section: 'reports', onDeletion: 'kept' },
  retracted_swipes: { section: 'undoneSwipes', onDeletion: 'deleted' },
  reviews: { section: 'reviews', onDeletion: 'emptied' },
  saved_searches: { section: 'savedSearches', onDeletion: 'deleted' },
  search_digests: { section: 'searchEmailSettings', onDeletion: 'deleted' },
  sessions: { section: 'devices', onDeletion: 'deleted' },
  swipes: { section: 'swipes', onDeletion: 'deleted' },
  teams: { section: 'teams', onDeletion: 'deleted' },
  threads: { section: 'messages', onDeletion: 'emptied' },
  viewings: { section: 'viewings', onDeletion: 'emptied' },
};
