import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, type IconName } from '@/components/ui';

function FactLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="label" color="muted" className="flex-1 font-regular">
        {text}
      </AppText>
    </View>
  );
}

interface DatesAndLocationProps {
  dates: string;
  location: string;
}

/** Follows a ListingRow, across the whole width of its card. */
export function DatesAndLocation({ dates, location }: DatesAndLocationProps): ReactElement {
  return (
    <View className="gap-1.5 pt-3">
      <FactLine icon="calendar-outline" text={dates} />
      <FactLine icon="location-outline" text={location} />
    </View>
  );
}
