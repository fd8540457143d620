import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface CardHeaderProps {
  /** An icon tile or a picture of similar size. */
  leading: ReactElement;
  title: string;
  description: string;
}

export function CardHeader({ leading, title, description }: CardHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText className="font-bold">{title}</AppText>
        <AppText variant="label" color="muted" className="font-regular">
          {description}
        </AppText>
      </View>
    </View>
  );
}
