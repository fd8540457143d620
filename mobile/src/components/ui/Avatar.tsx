import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Photo } from './Photo';

const sizes = {
  small: { sizeClass: 'h-10 w-10', textVariant: 'label', iconSize: 18 },
  regular: { sizeClass: 'h-12 w-12', textVariant: 'title', iconSize: 22 },
  large: { sizeClass: 'h-16 w-16', textVariant: 'heading', iconSize: 30 },
  extraLarge: { sizeClass: 'h-28 w-28', textVariant: 'display', iconSize: 48 },
} as const;

interface AvatarProps {
  name: string;
  photoUrl: string | null | undefined;
  size?: keyof typeof sizes;
}

/** Decorative: show the person's name beside it. */
export function Avatar({ name, photoUrl, size = 'regular' }: AvatarProps): ReactElement {
  const { sizeClass, textVariant, iconSize } = sizes[size];
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();
  const fallback = initial ? (
    <AppText variant={textVariant} color="accent" isFixedSize>
      {initial}
    </AppText>
  ) : (
    <Icon name="person" size={iconSize} color="accent" />
  );

  return (
    <View aria-hidden>
      <Photo
        url={photoUrl}
        fallback={fallback}
        className={`rounded-full bg-accent-wash ${sizeClass}`}
      />
    </View>
  );
}
