import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo } from '@/components/ui';
import { PhotoPager } from './PhotoPager';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  urls: string[];
  /** The photo to show first; null closes the viewer. */
  openIndex: number | null;
  onClose: () => void;
}

export function PhotoViewer({ urls, openIndex, onClose }: PhotoViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  // A tap on a notification opens its screen beneath this modal.
  const isFocused = useIsFocused();
  if (openIndex === null || !isFocused) return null;

  return (
    <Modal aria-label="Photos" animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView>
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
              <ZoomView>
                <Photo
                  url={url}
                  label={`Photo ${index + 1} of ${urls.length}`}
                  contentFit="contain"
                  className="mb-16 flex-1 bg-scrim-solid"
                />
              </ZoomView>
            )}
          />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
