import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocumentTitle } from '@/lib/browser';
import { navigateBack } from '@/lib/navigation';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';
import { HasTabBarContext } from './bottom-inset';
import { FontScaleLimit } from './FontScaleLimit';
import { HardwareBackHandler } from './HardwareBackHandler';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends HeaderProps {
  /** Replaces the default header; null shows none. Android's Back then needs `backHref`. */
  header?: ReactNode;
  /** Leaves the top safe area to `header` and `children`. */
  isUnderStatusBar?: boolean;
  /** A ScrollBody, a FixedBody or a PagedList, directly or inside a QueryState. */
  children: ReactNode;
}

/** The frame of every route: safe areas, Offline banner, header, width limit and page title. */
export function Screen({
  header,
  isUnderStatusBar = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { title, backHref, onBack = () => navigateBack(backHref) } = headerProps;
  const hasParent = header === undefined || backHref !== undefined;
  useDocumentTitle(title);

  return (
    <View
      role="main"
      // A browser would otherwise let the keyboard reach the controls of a covered tab.
      className={mergeClasses('flex-1 overflow-hidden bg-page', !isFocused && 'web:invisible')}
      style={{
        paddingTop: isUnderStatusBar ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {hasParent && <HardwareBackHandler onBack={onBack} />}
      {isFocused && <OfflineBanner />}
      <View className="w-full max-w-content flex-1 self-center">
        <FontScaleLimit>
          {header === undefined ? <Header {...headerProps} /> : header}
        </FontScaleLimit>
        {children}
      </View>
    </View>
  );
}

type TabScreenProps = Pick<ScreenProps, 'title' | 'header' | 'headerRight' | 'children'>;

/** A Screen with a large title, whose body stays clear of the floating tab bar. */
export function TabScreen({ title, header, headerRight, children }: TabScreenProps): ReactElement {
  const largeTitle = (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pb-1 pt-3">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {headerRight}
    </View>
  );

  return (
    <HasTabBarContext value>
      <Screen title={title} header={header === undefined ? largeTitle : header}>
        {children}
      </Screen>
    </HasTabBarContext>
  );
}
