import type { ReactElement } from 'react';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { SecurityMenu } from '@/components/settings/SecurityMenu';
import { Screen } from '@/components/ui';

export function SecurityScreen(): ReactElement {
  return (
    <Screen title="Security" backHref="/profile">
      <AccountQueryState>{(user) => <SecurityMenu user={user} />}</AccountQueryState>
    </Screen>
  );
}
