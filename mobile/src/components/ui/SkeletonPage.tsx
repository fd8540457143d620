import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

/** The placeholder of a screen that shows one record or a form: a heading above blocks. */
export function SkeletonPage(): ReactElement {
  return (
    <View className="gap-4 p-4">
      <Skeleton className="h-7 w-3/5" />
      <Skeleton className="h-4 w-4/5" />
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
    </View>
  );
}
