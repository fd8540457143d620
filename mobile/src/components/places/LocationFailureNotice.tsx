import type { ReactElement } from 'react';
import { PermissionNotice } from '@/components/permissions/PermissionNotice';
import { Notice } from '@/components/ui';
import type { LocationFailure } from '@/lib/location';

const messagesByFailure = {
  unavailable:
    'We couldn’t find your location. Check that location services are on, then try again.',
  imprecise:
    'Your location is too rough to use. Turn on precise location and try again, or enter the neighborhood.',
};

export function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactElement {
  if (failure === 'denied') return <PermissionNotice permission="location" />;
  return <Notice tone="caution" message={messagesByFailure[failure]} />;
}
