import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/lib/connectivity';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon } from './Icon';

interface PhotoProps extends Pick<
  ImageProps,
  'placeholder' | 'contentFit' | 'priority' | 'loading' | 'transition' | 'onLoad'
> {
  url: string | null | undefined;
  /** Alternative text. Omit it when the text beside the photo says the same. */
  label?: string;
  /** Shown when there is no `url` or it fails to load. */
  fallback?: ReactNode;
  /** Sets the size and radius. */
  className?: string;
}

/** A signature changes every few hours, and each one would otherwise store another copy. */
function getCacheKey(url: string): string {
  return url.replace(/\b(?:expires|signature)=[^&]*&?/g, '').replace(/[?&]$/, '');
}

export function Photo({
  url,
  label = '',
  fallback = <Icon name="image-outline" size={28} color="outline" />,
  className,
  ...imageProps
}: PhotoProps): ReactElement {
  // A failed load is tried again when the URL or the connection changes.
  const attemptKey = `${useIsOnline()}:${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    // Without pointer-events-none, a browser starts an image drag instead of the parent's gesture.
    <View
      className={mergeClasses(
        'pointer-events-none items-center justify-center overflow-hidden bg-raised',
        className,
      )}
    >
      {url && attemptKey !== failedAttemptKey ? (
        <Image
          source={{ uri: url, cacheKey: getCacheKey(url) }}
          recyclingKey={getCacheKey(url)}
          accessible={label !== ''}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          placeholderContentFit="cover"
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
