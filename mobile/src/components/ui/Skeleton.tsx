import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { mergeClasses } from '@/theme/merge-classes';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** One grey shape, sized by `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-tile bg-hairline', className)} />;
}

/** Pulses its Skeleton shapes and names them "Loading". QueryState and PagedList apply it. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ flexGrow: 1, flexShrink: 1, overflow: 'hidden' }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonRow({ leadingClass }: { leadingClass: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className={leadingClass} />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-5/6" />
      </View>
    </View>
  );
}

interface SkeletonListProps {
  count?: number;
  className?: string;
}

/** Rows with an avatar and two lines. */
export function SkeletonRows({ count = 7, className }: SkeletonListProps): ReactElement {
  return (
    <View className={mergeClasses('gap-6 p-4', className)}>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonRow key={index} leadingClass="h-12 w-12 rounded-full" />
      ))}
    </View>
  );
}

/** Cards with a photo, two lines and an action. */
export function SkeletonCards({ count = 3, className }: SkeletonListProps): ReactElement {
  return (
    <View className={mergeClasses('gap-3 p-4', className)}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow leadingClass="h-20 w-20 rounded-control" />
          <Skeleton className="h-12 rounded-control" />
        </Card>
      ))}
    </View>
  );
}
