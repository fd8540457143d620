import type { ReactElement } from 'react';
import { View } from 'react-native';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Card ${pageIndex + 1} of ${pageCount}`}
      className="flex-row justify-center gap-2 pb-1"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={`h-2 rounded-full ${index === pageIndex ? 'w-6 bg-accent' : 'w-2 bg-outline opacity-50'}`}
        />
      ))}
    </View>
  );
}
