import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { scrollRegionProps } from '@/lib/browser';

const MAX_ZOOM_SCALE = 4;

function ScrollZoomView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      {...scrollRegionProps}
      maximumZoomScale={MAX_ZOOM_SCALE}
      contentContainerClassName="grow"
    >
      {children}
    </ScrollView>
  );
}

function GestureZoomView({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const setTransform = (scale: number, x: number, y: number): void => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    // Otherwise the pager can take the first finger's movement as a swipe.
    .onTouchesDown(({ numberOfTouches }, manager) => {
      if (numberOfTouches === 2) manager.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = transform.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_ZOOM_SCALE);
      const growth = nextScale / scale - 1;
      // The point between the fingers stays in place.
      setTransform(
        nextScale,
        x - (focalX - width / 2 - x) * growth,
        y - (focalY - height / 2 - y) * growth,
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  // At its own size, a drag belongs to the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View testID="zoomed-content" style={[{ flex: 1 }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Zooms its content by pinch. Android's ScrollView cannot. */
export const ZoomView = Platform.OS === 'android' ? GestureZoomView : ScrollZoomView;
