import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

export function ChatSkeleton(): ReactElement {
  return (
    <View className="grow justify-end gap-2 p-4">
      <Skeleton className="h-14 w-1/2 rounded-control" />
      <Skeleton className="h-20 w-3/4 self-end rounded-control" />
      <Skeleton className="h-20 w-2/3 rounded-control" />
      <Skeleton className="h-14 w-2/5 self-end rounded-control" />
    </View>
  );
}
