import type Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { IconSet } from '@/theme/icon-set';
import type { ColorName } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Write a name as one string. The font gains its glyph when Metro next starts. */
export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'foreground',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
});
