import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface SearchPillProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** Summarises the current search and opens it. It fills the free width of a row. */
export function SearchPill({ title, subtitle, onPress }: SearchPillProps): ReactElement {
  return (
    <SpringPressable
      onPress={onPress}
      className="min-h-12 flex-1 flex-row items-center gap-3 rounded-full border border-hairline bg-raised px-4 py-1"
    >
      <Icon name="search" color="accent" />
      <View className="flex-1">
        <FontScaleLimit>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </FontScaleLimit>
      </View>
    </SpringPressable>
  );
}
