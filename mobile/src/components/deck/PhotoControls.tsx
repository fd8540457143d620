import { useEffect, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { prefetchPhoto } from './photo-prefetch';

interface PhotoControlsProps {
  photoUrls: string[];
  photoIndex: number;
  onChange: (photoIndex: number) => void;
}

/** Lies over the top card: a tap area at each side. */
export function PhotoControls({
  photoUrls,
  photoIndex,
  onChange,
}: PhotoControlsProps): ReactElement {
  const nextIndex = (photoIndex + 1) % photoUrls.length;
  const previousIndex = (photoIndex + photoUrls.length - 1) % photoUrls.length;
  const nextUrl = photoUrls[nextIndex];

  // Most cards are swiped on their cover, so prefetching starts with the first tap.
  useEffect(() => {
    if (photoIndex > 0 && nextUrl) void prefetchPhoto(nextUrl);
  }, [photoIndex, nextUrl]);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Previous photo"
        onPress={() => onChange(previousIndex)}
        className="absolute left-0 top-0 h-3/5 w-1/4"
      />
      <Pressable
        role="button"
        aria-label="Next photo"
        onPress={() => onChange(nextIndex)}
        className="absolute right-0 top-0 h-3/5 w-1/4"
      />
    </>
  );
}
