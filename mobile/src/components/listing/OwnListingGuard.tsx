import type { Listing } from '@semestay/contract/listings';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useUserId } from '@/store/session';

interface OwnListingGuardProps {
  listing: Listing;
  children: ReactElement;
}

/** Renders `children` for the provider of `listing`, and redirects anyone else to its detail. */
export function OwnListingGuard({ listing, children }: OwnListingGuardProps): ReactElement {
  const isOwn = useUserId() === listing.providerId;
  return isOwn ? children : <Redirect href={`/listing/${listing.id}`} />;
}
