import { toCardPhotoUrl } from '@semestay/contract/listings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Photo, SpringPressable } from '@/components/ui';

export function PhotoThumbnails({ urls }: { urls: string[] }): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {urls.map((url, index) => (
        <SpringPressable
          key={index}
          aria-label={`Open photo ${index + 1} of ${urls.length}`}
          onPress={() => setOpenIndex(index)}
          className="w-1/3 p-1"
        >
          <Photo url={toCardPhotoUrl(url)} className="aspect-square rounded-tile" />
        </SpringPressable>
      ))}
      <PhotoViewer urls={urls} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}
