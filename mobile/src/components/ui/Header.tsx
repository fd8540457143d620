import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { navigateBack } from '@/lib/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 48;

/** With a one-line title. */
export const HEADER_HEIGHT = 64;

export interface HeaderProps {
  title: string;
  /** Where Back leads when there is no history. The default is Swipe. */
  backHref?: Href;
  /** Replaces the default back navigation. */
  onBack?: () => void;
  /** Replaces the centred title. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  hasBorder?: boolean;
}

export function Header({
  title,
  backHref,
  onBack = () => navigateBack(backHref),
  headerCenter,
  headerRight,
  hasBorder = true,
}: HeaderProps): ReactElement {
  const [rightWidth, setRightWidth] = useState(BUTTON_SIZE);

  return (
    <View
      className={`flex-row items-center gap-2 border-hairline px-4 py-2 ${hasBorder ? 'border-b' : ''}`}
    >
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View className="flex-1">
        {headerCenter || (
          <View className="flex-row justify-center">
            {/* Balances a wide headerRight to centre the title, and collapses first when space is short. */}
            <View style={{ width: rightWidth - BUTTON_SIZE, flexShrink: 1 }} />
            <AppText role="heading" variant="title" numberOfLines={2} className="text-center">
              {title}
            </AppText>
          </View>
        )}
      </View>
      <View
        className="min-w-12 flex-row items-center justify-end gap-2"
        onLayout={(event) => setRightWidth(Math.max(event.nativeEvent.layout.width, BUTTON_SIZE))}
      >
        {headerRight}
      </View>
    </View>
  );
}
