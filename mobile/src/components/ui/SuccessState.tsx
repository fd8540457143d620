import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useAnnouncement } from '@/lib/announce';
import { AppText } from './AppText';
import { Card } from './Card';
import { FactRow, type Fact } from './FactRow';
import { Icon, type IconName } from './Icon';

interface SuccessStateProps {
  icon: IconName;
  title: string;
  message: string;
  nextSteps: Fact[];
}

/** The end of a flow: what was done, and what happens next. */
export function SuccessState({ icon, title, message, nextSteps }: SuccessStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="gap-5">
      <View role="status" className="items-center gap-1.5 px-2">
        <Animated.View entering={ZoomIn}>
          <View className="mb-1.5 rounded-full bg-good-wash p-2.5">
            <View className="h-16 w-16 items-center justify-center rounded-full bg-good">
              <Icon name={icon} size={32} color="on-accent" />
            </View>
          </View>
        </Animated.View>
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      <Card variant="raised" role="group" aria-label="What happens next">
        <AppText role="heading" variant="label" color="muted">
          What happens next
        </AppText>
        {nextSteps.map((step) => (
          <FactRow key={step.label} {...step} />
        ))}
      </Card>
    </View>
  );
}
