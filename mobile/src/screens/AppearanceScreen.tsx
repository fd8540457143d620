import type { ReactElement } from 'react';
import { appearanceOptions } from '@/components/settings/appearance-options';
import { RadioGroup, Screen, ScrollBody } from '@/components/ui';
import { setAppearance, useAppearanceStore } from '@/store/appearance';

export function AppearanceScreen(): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  return (
    <Screen title="Appearance" backHref="/profile">
      <ScrollBody>
        <RadioGroup
          label="Theme"
          options={appearanceOptions}
          value={appearance}
          onChange={setAppearance}
          hint="Text size and reduced motion follow your device’s settings."
        />
      </ScrollBody>
    </Screen>
  );
}
