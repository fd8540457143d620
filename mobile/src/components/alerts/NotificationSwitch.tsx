import type { NotificationSettings } from '@semestay/contract/chat';
import type { ComponentProps, ReactElement } from 'react';
import { showErrorToast, SwitchRow } from '@/components/ui';
import { useUpdateNotificationSettings } from '@/lib/api/alerts';

interface NotificationSwitchProps extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> {
  name: keyof NotificationSettings;
  isOn: boolean;
}

export function NotificationSwitch({
  name,
  isOn,
  ...rowProps
}: NotificationSwitchProps): ReactElement {
  const update = useUpdateNotificationSettings();
  const pendingValue = update.isPending ? update.variables[name] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? isOn}
      onChange={(value) => update.mutate({ [name]: value }, { onError: showErrorToast })}
    />
  );
}
