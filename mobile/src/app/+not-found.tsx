import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen, ScrollBody } from '@/components/ui';
import { selectSessionStatus, useSessionStore } from '@/store/session';

const homeHrefs = {
  loading: '/',
  onboarding: '/onboarding',
  signedOut: '/sign-in',
  needsProfile: '/profile-setup',
  signedIn: '/',
};

export default function NotFoundScreen(): ReactElement {
  const homeHref = homeHrefs[useSessionStore(selectSessionStatus)];

  function openHome(): void {
    useSessionStore.setState({ pendingHref: null });
    router.dismissTo(homeHref);
  }

  return (
    <Screen title="Page not found" onBack={openHome}>
      <ScrollBody>
        <EmptyState
          illustration="search"
          title="Nothing lives here"
          message="The link may be old or mistyped."
          action={{ label: 'Go to Semestay', onPress: openHome }}
        />
      </ScrollBody>
    </Screen>
  );
}
