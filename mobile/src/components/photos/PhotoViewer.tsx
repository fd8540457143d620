import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo } from '@/components/ui';
import { scrollRegionProps } from '@/lib/browser';
import { PhotoPager } from './PhotoPager';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  urls: string[];
  /** The photo to show first; null closes the viewer. */
  openIndex: number | null;
  onClose: () => void;
}

export function PhotoViewer({ urls, openIndex, onClose }: PhotoViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (openIndex === null) return null;

  return (
    <Modal aria-label="Photos" animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-scrim-solid"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <IconButton icon="close" label="Close photos" onPress={onClose} className="mx-4 my-2" />
        <PhotoPager
          urls={urls}
          initialIndex={openIndex}
          className="flex-1"
          renderPhoto={(url, index) => (
            <ScrollView
              {...scrollRegionProps}
              maximumZoomScale={MAX_ZOOM_SCALE}
              contentContainerClassName="grow pb-16"
            >
              <Photo
                url={url}
                label={`Photo ${index + 1} of ${urls.length}`}
                contentFit="contain"
                className="flex-1 bg-scrim-solid"
              />
            </ScrollView>
          )}
        />
      </View>
    </Modal>
  );
}
