import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useIsExtraLargeText } from './FontScaleLimit';

interface CardHeaderProps {
  /** An icon tile or a picture of similar size. */
  leading: ReactElement;
  title: string;
  description: string;
}

export function CardHeader({ leading, title, description }: CardHeaderProps): ReactElement {
  const isStacked = useIsExtraLargeText();
  return (
    <View className={isStacked ? 'items-start gap-3' : 'flex-row items-center gap-3'}>
      {leading}
      <View className="max-w-full shrink gap-0.5">
        <AppText className="font-bold">{title}</AppText>
        <AppText variant="label" color="muted" className="font-regular">
          {description}
        </AppText>
      </View>
    </View>
  );
}
