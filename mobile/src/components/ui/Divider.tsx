import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={mergeClasses('h-px bg-hairline', className)} />;
}
