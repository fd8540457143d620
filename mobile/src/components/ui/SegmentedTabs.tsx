import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { useIsLargeText } from '@/theme/useFontScale';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { SpringPressable } from './SpringPressable';

interface SegmentedTabsProps<Value> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs with counts. It sits directly in a Screen, above a list, and has its own gutters. */
export function SegmentedTabs<Value>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  // Large text needs two rows of tabs, or each count under its label.
  const largeTextClass = tabs.length > 3 ? 'w-1/3' : 'flex-col gap-0 py-1';
  return (
    <FontScaleLimit>
      <View role="tablist" className="mx-4 mb-1 mt-3 flex-row flex-wrap rounded-deck bg-raised p-1">
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'page' : 'muted';
          return (
            <SpringPressable
              key={tab.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              className={mergeClasses(
                'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full px-1',
                isSelected ? 'bg-foreground' : 'bg-raised',
                isLargeText && largeTextClass,
              )}
            >
              <AppText variant="label" color={color}>
                {tab.label}
              </AppText>
              {tab.count !== undefined && (
                <AppText variant="label" color={color} className="font-regular">
                  {tab.count}
                </AppText>
              )}
            </SpringPressable>
          );
        })}
      </View>
    </FontScaleLimit>
  );
}
