import type { ReactElement } from 'react';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { VerificationView } from '@/components/settings/VerificationView';
import { Screen } from '@/components/ui';

export function VerificationScreen(): ReactElement {
  return (
    <Screen title="Verification" backHref="/profile">
      <AccountQueryState>{(user) => <VerificationView user={user} />}</AccountQueryState>
    </Screen>
  );
}
