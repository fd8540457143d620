import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText, useIsExtraLargeText } from '@/components/ui';
import { onboardingCards } from './onboarding-cards';

const DRAG_ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 48;

interface OnboardingPagerProps {
  pageIndex: number;
  onChange: (pageIndex: number) => void;
}

export function OnboardingPager({ pageIndex, onChange }: OnboardingPagerProps): ReactElement {
  const isExtraLargeText = useIsExtraLargeText();
  const pageWidth = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const animatedIndex = useDerivedValue(() => withTiming(pageIndex));
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragDistance.get() - animatedIndex.get() * pageWidth.get() }],
  }));

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragDistance.set(translationX))
    .onEnd(({ translationX }) => {
      dragDistance.set(withTiming(0));
      if (Math.abs(translationX) < PAGE_CHANGE_DISTANCE) return;
      onChange(clamp(pageIndex - Math.sign(translationX), 0, onboardingCards.length - 1));
    });

  return (
    <View
      className="grow overflow-hidden"
      onLayout={(event) => pageWidth.set(event.nativeEvent.layout.width)}
    >
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[{ flexDirection: 'row', flexGrow: 1 }, rowStyle]}>
          {onboardingCards.map(({ title, message, washClass, CardScene }, index) => (
            <View key={title} aria-hidden={index !== pageIndex} className="w-full gap-6 px-4">
              <View
                className={`min-h-56 gap-2 rounded-deck p-4 ${washClass} ${isExtraLargeText ? '' : 'grow'}`}
              >
                <CardScene />
              </View>
              <View className="min-h-40 gap-2.5 px-1">
                <AppText role="heading" variant="display">
                  {title}
                </AppText>
                <AppText color="muted">{message}</AppText>
              </View>
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
