import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, CountBadge, Icon, SpringPressable, type IconName } from '@/components/ui';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/components/ui/bottom-inset';
import { mergeClasses } from '@/theme/merge-classes';
import { floatingShadow } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** A shadow cannot lift the bar off a dark page, so there it is lighter instead. */
const surfaceClasses = { light: 'bg-page', dark: 'bg-raised' };

const tabIcons: Record<string, { selected: IconName; unselected: IconName }> = {
  index: { selected: 'albums', unselected: 'albums-outline' },
  people: { selected: 'people', unselected: 'people-outline' },
  inbox: { selected: 'chatbubble', unselected: 'chatbubble-outline' },
  'my-listings': { selected: 'home', unselected: 'home-outline' },
  profile: { selected: 'person-circle', unselected: 'person-circle-outline' },
};

interface TabButtonProps {
  routeName: string;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  /** A wide badge reaches over the next tab, which must not cover it. */
  zIndex: number;
  onPress: () => void;
}

function TabButton({
  routeName,
  label,
  badgeCount,
  isSelected,
  zIndex,
  onPress,
}: TabButtonProps): ReactElement {
  const { scheme } = useTheme();
  const color = isSelected ? 'accent' : 'muted';
  const icon = tabIcons[routeName]?.[isSelected ? 'selected' : 'unselected'];
  return (
    <SpringPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      onPress={onPress}
      style={{ zIndex }}
      className={mergeClasses(
        'min-w-12 grow items-center justify-center gap-0.5 rounded-full px-1.5',
        isSelected ? 'bg-accent-wash' : surfaceClasses[scheme],
      )}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="caption" color={color} isFixedSize numberOfLines={1}>
        {label}
      </AppText>
      {/* It follows the label, as it does in the accessible name. */}
      <CountBadge count={badgeCount} className="absolute left-1/2 top-px ml-3" />
    </SpringPressable>
  );
}

/** The floating capsule. A tab's badge is its `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { scheme } = useTheme();
  const bottom = useTabBarOffset();

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      className="absolute w-full max-w-content self-center px-3"
      style={{ bottom }}
    >
      <View
        role="tablist"
        className={`flex-row rounded-full border border-hairline p-1 ${surfaceClasses[scheme]}`}
        style={{ height: TAB_BAR_HEIGHT, ...floatingShadow }}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          return (
            <TabButton
              key={route.key}
              routeName={route.name}
              label={options?.title ?? route.name}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={index === state.index}
              zIndex={state.routes.length - index}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </View>
    </View>
  );
}
