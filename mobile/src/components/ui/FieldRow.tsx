import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/theme/useFontScale';

interface FieldRowProps {
  /** Each field's share of the width. The default is equal shares. */
  weights?: number[];
  children: ReactNode;
}

/** Fields side by side, or stacked when the text is large. */
export function FieldRow({ weights = [], children }: FieldRowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-3'}>
      {Children.map(children, (field, index) =>
        field ? (
          <View style={isStacked ? undefined : { flex: weights[index] ?? 1 }}>{field}</View>
        ) : null,
      )}
    </View>
  );
}
