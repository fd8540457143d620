import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IdentityConsentView } from '@/components/identity/IdentityConsentView';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { EmptyState, Screen, ScrollBody } from '@/components/ui';
import { useMutedAlerts } from '@/store/alert-banner';

export function IdentityScreen(): ReactElement {
  useMutedAlerts('/payouts');
  return (
    <Screen title="Verify identity" backHref="/payouts">
      <AccountQueryState>
        {({ name, idStatus }) =>
          idStatus === 'verified' ? (
            <ScrollBody>
              <EmptyState
                illustration="wallet"
                title="Identity verified"
                message="You can receive payouts, and your profile has the ID badge."
                action={{ label: 'Go to Payouts', onPress: () => router.dismissTo('/payouts') }}
              />
            </ScrollBody>
          ) : (
            <IdentityConsentView name={name} />
          )
        }
      </AccountQueryState>
    </Screen>
  );
}
