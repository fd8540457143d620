import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { AppText, Illustration, Photo } from '@/components/ui';

interface ListingGalleryProps {
  photos: string[];
  coverPlaceholder?: string | null;
}

/** Fills its parent. */
export function ListingGallery({ photos, coverPlaceholder }: ListingGalleryProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (photos.length === 0) {
    return (
      <View className="flex-1 items-center justify-center bg-raised pb-3 pt-12">
        <Illustration canShrink name="home" />
        <AppText variant="label" color="muted">
          No photos yet
        </AppText>
      </View>
    );
  }

  return (
    <>
      <PhotoPager
        urls={photos}
        className="flex-1 bg-raised"
        renderPhoto={(url, index) => (
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenIndex(index)}
            className="flex-1 active:opacity-80"
          >
            <Photo
              url={url}
              placeholder={index === 0 && coverPlaceholder ? { thumbhash: coverPlaceholder } : null}
              className="flex-1"
            />
          </Pressable>
        )}
      />
      <PhotoViewer urls={photos} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </>
  );
}
