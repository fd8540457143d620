import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, FontScaleLimit, SpringPressable } from '@/components/ui';
import { mergeClasses } from '@/theme/merge-classes';
import { useIsLargeText } from '@/theme/useFontScale';
import { editorSteps } from './editor-steps';

/** Keeps a part of the previous tab in view. */
const SCROLL_MARGIN = 96;

interface StepTabsProps {
  stepIndex: number;
  onChange: (stepIndex: number) => void;
}

/** One row of tabs, which scrolls when large text makes it wider than the screen. */
export function StepTabs({ stepIndex, onChange }: StepTabsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const selectedOffset = offsetsByIndex[stepIndex] ?? 0;
  const paddingClass = useIsLargeText() ? 'px-3' : 'px-1.5';

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <View className="border-b border-hairline">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {editorSteps.map(({ name, tabLabel }, index) => (
            <SpringPressable
              key={name}
              role="tab"
              aria-selected={index === stepIndex}
              onPress={() => onChange(index)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByIndex((offsets) => ({ ...offsets, [index]: layout.x }))
              }
              className={mergeClasses('min-h-12 grow items-center justify-center', paddingClass)}
            >
              <FontScaleLimit>
                <AppText variant="label" color={index === stepIndex ? 'accent' : 'muted'}>
                  {tabLabel}
                </AppText>
              </FontScaleLimit>
              {index === stepIndex && (
                <View className="absolute inset-x-1 bottom-0 h-[3px] rounded-t-full bg-accent" />
              )}
            </SpringPressable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
