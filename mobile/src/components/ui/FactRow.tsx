import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';

export interface Fact {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
}

/** A statement with an icon. Unlike a ListRow, it does not look like a control. */
export function FactRow({ icon, label, description, tone = 'accent' }: Fact): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Decoration>
        <Icon name={icon} size={22} color={tones[tone].color} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <AppText className="font-bold">{label}</AppText>
        {description ? (
          <AppText variant="label" color="muted" className="font-regular">
            {description}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
