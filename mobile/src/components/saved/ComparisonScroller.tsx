import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui';

interface ComparisonScrollerProps {
  columnCount: number;
  children: ReactNode;
}

/** Fits its columns to the screen, or scrolls sideways when large text would break an amount. */
export function ComparisonScroller({
  columnCount,
  children,
}: ComparisonScrollerProps): ReactElement {
  const [minColumnWidth, setMinColumnWidth] = useState(0);

  return (
    <View>
      <AppText
        aria-hidden
        variant="label"
        className="absolute pr-2.5 opacity-0"
        onLayout={(event) => setMinColumnWidth(event.nativeEvent.layout.width)}
      >
        $00,000.00
      </AppText>
      <ScrollView
        horizontal
        contentContainerStyle={{ width: '100%', minWidth: minColumnWidth * columnCount }}
      >
        <View className="flex-1 gap-3">{children}</View>
      </ScrollView>
    </View>
  );
}
