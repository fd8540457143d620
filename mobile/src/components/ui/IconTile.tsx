import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '@/theme/tones';
import { Icon, type IconName } from './Icon';

const sizes = {
  regular: { sizeClass: 'h-10 w-10 rounded-tile', iconSize: 20 },
  large: { sizeClass: 'h-16 w-16 rounded-card', iconSize: 30 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof sizes;
}

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const { color, washClass } = tones[tone];
  const { sizeClass, iconSize } = sizes[size];
  return (
    <View className={`items-center justify-center ${sizeClass} ${washClass}`}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}
