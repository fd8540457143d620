import { useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Badge, FontScaleLimit } from '@/components/ui';
import { PhotoButton } from './PhotoButton';

interface PhotoPagerProps {
  urls: string[];
  initialIndex?: number;
  /** Renders a page that fills the pager. */
  renderPhoto: (url: string, index: number) => ReactElement;
  /** Sets the size. */
  className: string;
}

/** Photos side by side, paged by a swipe or by the arrow buttons. */
export function PhotoPager({
  urls,
  initialIndex = 0,
  renderPhoto,
  className,
}: PhotoPagerProps): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const scrollToPhoto = (index: number): void => listRef.current?.scrollToIndex({ index });

  return (
    <View
      className={`justify-center ${className}`}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <View className="absolute inset-0">
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={urls}
            initialScrollIndex={initialIndex}
            initialNumToRender={2}
            windowSize={5}
            getItemLayout={(_urls, index) => ({ length: width, offset: width * index, index })}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item, index }) => (
              <View style={{ width, height }}>{renderPhoto(item, index)}</View>
            )}
          />
        </View>
      )}
      {currentIndex > 0 && (
        <PhotoButton
          icon="chevron-back"
          label="Previous photo"
          onPress={() => scrollToPhoto(currentIndex - 1)}
          className="absolute left-1"
        />
      )}
      {currentIndex < urls.length - 1 && (
        <PhotoButton
          icon="chevron-forward"
          label="Next photo"
          onPress={() => scrollToPhoto(currentIndex + 1)}
          className="absolute right-1"
        />
      )}
      {urls.length > 1 && (
        <FontScaleLimit>
          <Badge
            label={`${currentIndex + 1} / ${urls.length}`}
            tone="onPhoto"
            className="pointer-events-none absolute bottom-3 right-3"
          />
        </FontScaleLimit>
      )}
    </View>
  );
}
