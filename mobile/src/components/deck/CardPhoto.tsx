import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Photo } from '@/components/ui';
import { isBrowser } from '@/lib/browser';
import { isPhotoPrefetched } from './photo-prefetch';

interface CardPhotoProps {
  url: string;
  thumbhash?: string | null;
  /** Shown when `url` fails to load. */
  fallback: ReactNode;
}

/** Fills a card. A prefetched photo appears at once, so it gets no placeholder. */
export function CardPhoto({ url, thumbhash, fallback }: CardPhotoProps): ReactElement {
  // A prefetch that ends later must not replace the image on screen.
  const isPrefetched = useMemo(() => isPhotoPrefetched(url), [url]);
  const [failedUrl, setFailedUrl] = useState<string>();

  // In a browser, expo-image renders three times for each URL, and its decoding blocks the next drag.
  if (isBrowser && isPrefetched && url !== failedUrl) {
    return (
      <img
        key={url}
        src={url}
        alt=""
        decoding="async"
        onError={() => setFailedUrl(url)}
        className="absolute size-full bg-raised object-cover"
      />
    );
  }

  return (
    <Photo
      url={url}
      placeholder={thumbhash && !isPrefetched ? { thumbhash } : undefined}
      loading="eager"
      priority="high"
      fallback={fallback}
      className="absolute inset-0"
    />
  );
}
