import type { AlertCategory } from '@semestay/contract/chat';
import type { ReactElement } from 'react';
import { showErrorToast, SwitchRow } from '@/components/ui';
import { useUpdateNotificationSettings } from '@/lib/api/alerts';
import { categoryStyles } from './alert-categories';

interface CategorySwitchProps {
  category: AlertCategory;
  isOn: boolean;
}

export function CategorySwitch({ category, isOn }: CategorySwitchProps): ReactElement {
  const update = useUpdateNotificationSettings();
  const pendingValue = update.isPending ? update.variables[category] : undefined;

  return (
    <SwitchRow
      {...categoryStyles[category]}
      value={pendingValue ?? isOn}
      onChange={(value) => update.mutate({ [category]: value }, { onError: showErrorToast })}
    />
  );
}
