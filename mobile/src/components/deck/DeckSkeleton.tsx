import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

export function DeckSkeleton(): ReactElement {
  return (
    <View className="m-4 flex-1 justify-end gap-3 rounded-deck bg-raised p-5">
      <Skeleton className="h-8 w-2/5" />
      <Skeleton className="h-5 w-4/5" />
      <Skeleton className="h-4 w-3/5" />
    </View>
  );
}
