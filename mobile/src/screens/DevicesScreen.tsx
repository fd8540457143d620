import type { ReactElement } from 'react';
import { DeviceList } from '@/components/settings/DeviceList';
import { Screen } from '@/components/ui';

export function DevicesScreen(): ReactElement {
  return (
    <Screen title="Devices" backHref="/settings/security">
      <DeviceList />
    </Screen>
  );
}
