import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { InertCoveredModals, isBrowser, scrollRegionProps } from '@/lib/browser';
import { contentMaxWidth, maxFontScale, maxTitleFontScale, radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AlertBanner } from './AlertBanner';
import { AppText } from './AppText';
import { HasTabBarContext } from './bottom-inset';
import { MaxFontScaleContext } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { ActionBar } from './ScreenBody';
import { useLayerPosition } from './SheetLayer';
import { ToastHost } from './Toast';

/** Leaves a strip of the screen visible above the tallest sheet. */
const MAX_HEIGHT_RATIO = 0.92;

/** ActionSheet positions itself when its height changes, so its height must follow the window's. */
const FREE_SPACE_RATIO = 0.02;

const SCRIM_OPACITY = 0.6;
const BORDER_WIDTH = 1;

const topCorners = { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card };

export interface SheetPanelProps {
  title: string;
  /** Called for the close button, the backdrop, a drag down, Escape and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Keeps one height while the content changes, as search results do. */
  isTall?: boolean;
  /** Mounted only while open. A sheet that opens on top of this one must be among them. */
  children: ReactNode;
}

/** Dims a sheet while another lies on it. */
function PanelScrim(): ReactElement {
  const backgroundColor = useTheme().colors['scrim-solid'];
  const opacity = useLayerPosition().isCovered ? SCRIM_OPACITY : 0;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity) }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        topCorners,
        { top: -BORDER_WIDTH, backgroundColor, pointerEvents: 'none' },
        fadeStyle,
      ]}
    />
  );
}

export function SheetPanel({
  title,
  onClose,
  footer,
  isTall = false,
  children,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { isNested } = useLayerPosition();
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScrollEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  }

  return (
    <ActionSheet
      // ActionSheet treats every drag as starting where the first one did, so after a drag on the
      // header, scrolling back would close it. With a mouse, a drag selects text.
      gestureEnabled={!isScrolled && !isBrowser}
      headerAlwaysVisible
      disableElevation
      overdrawEnabled={false}
      // The sheet below already dims the screen.
      overlayColor={isNested ? 'transparent' : colors['scrim-solid']}
      defaultOverlayOpacity={SCRIM_OPACITY}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      indicatorStyle={{ width: 40, height: 4, marginTop: 8, backgroundColor: colors.outline }}
      containerStyle={{
        height: isTall ? maxHeight : undefined,
        flexGrow: FREE_SPACE_RATIO,
        maxWidth: contentMaxWidth,
        backgroundColor: colors.page,
        ...topCorners,
        borderTopWidth: BORDER_WIDTH,
        borderColor: colors.hairline,
      }}
      ExtraOverlayComponent={
        <>
          <AlertBanner />
          <ToastHost />
        </>
      }
    >
      <InertCoveredModals />
      <HasTabBarContext value={false}>
        <View onAccessibilityEscape={onClose} className="shrink grow" style={{ maxHeight }}>
          <View className="flex-row items-center gap-3 px-4 pb-1">
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={maxTitleFontScale}
              className="flex-1 py-1"
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" size="small" onPress={onClose} />
          </View>
          <ScrollView
            {...scrollRegionProps}
            keyboardShouldPersistTaps="handled"
            onScrollEndDrag={handleScrollEnd}
            onMomentumScrollEnd={handleScrollEnd}
          >
            {/* The sheet scrolls, even where its opener is in a FontScaleLimit. */}
            <MaxFontScaleContext value={maxFontScale}>
              <View className="gap-4 px-4 pb-4 pt-2">{children}</View>
            </MaxFontScaleContext>
          </ScrollView>
          {footer ? <ActionBar>{footer}</ActionBar> : null}
        </View>
      </HasTabBarContext>
      <PanelScrim />
    </ActionSheet>
  );
}
