import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';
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
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-4 pb-1 pt-3"
      >
        <View role="tablist" className="grow flex-row rounded-full bg-raised p-1">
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
                  'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full px-3',
                  isSelected ? 'bg-foreground' : 'bg-raised',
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
      </ScrollView>
    </View>
  );
}
