import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { InertCoveredModals, isBrowser, scrollRegionProps } from '@/lib/browser';
import { mergeClasses } from '@/theme/merge-classes';
import { contentMaxWidth, maxTitleFontScale, radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { HasTabBarContext } from './bottom-inset';
import { IconButton } from './IconButton';
import { ActionBar } from './ScreenBody';
import { useSheetVisibility } from './useSheetVisibility';

/** Leaves a strip of the screen visible above the tallest sheet. */
const MAX_HEIGHT_RATIO = 0.92;

export interface SheetControlProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a drag down, Escape and Android's back button. */
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  footer?: ReactNode;
  /** Keeps one height while the content changes, as search results do. */
  isTall?: boolean;
  /** Mounted only while open. A sheet that opens on top of this one must be among them. */
  children: ReactNode;
}

/**
 * ActionSheet repositions only when its own height changes. The backdrop follows the window, so a
 * change in its height (a rotation or a resize) toggles one point of padding.
 */
function useResizePadding(): {
  paddingTop: number;
  handleBackdropLayout: (event: LayoutChangeEvent) => void;
} {
  const [paddingTop, setPaddingTop] = useState(0);
  const backdropHeight = useRef(0);

  function handleBackdropLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height !== backdropHeight.current) setPaddingTop((padding) => 1 - padding);
    backdropHeight.current = layout.height;
  }

  return { paddingTop, handleBackdropLayout };
}

export function Sheet({
  isOpen,
  onClose,
  title,
  footer,
  isTall = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const { instanceKey, sheetRef, handleCloseStart, handleCloseEnd } = useSheetVisibility(
    isOpen,
    onClose,
  );
  const { paddingTop, handleBackdropLayout } = useResizePadding();

  return (
    <ActionSheet
      key={instanceKey}
      ref={sheetRef}
      onBeforeClose={handleCloseStart}
      onClose={handleCloseEnd}
      // With a mouse, the drag gesture would take over text selection.
      gestureEnabled={!isBrowser}
      headerAlwaysVisible
      disableElevation
      overdrawEnabled={false}
      overlayColor={colors['scrim-solid']}
      defaultOverlayOpacity={0.6}
      backdropProps={{ accessible: false, tabIndex: -1, onLayout: handleBackdropLayout }}
      indicatorStyle={{ width: 40, height: 4, marginTop: 8, backgroundColor: colors.outline }}
      containerStyle={{
        height: isTall ? windowHeight * MAX_HEIGHT_RATIO : undefined,
        maxWidth: contentMaxWidth,
        backgroundColor: colors.page,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        borderTopWidth: 1,
        borderColor: colors.hairline,
      }}
    >
      <InertCoveredModals />
      <HasTabBarContext value={false}>
        <View
          onAccessibilityEscape={onClose}
          className={mergeClasses('shrink', isTall && 'grow')}
          style={{ paddingTop, maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
        >
          <View className="flex-row items-center gap-3 px-4 pb-1">
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={maxTitleFontScale}
              className="flex-1"
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" size="small" onPress={onClose} />
          </View>
          <ScrollView {...scrollRegionProps} keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-4 pb-4 pt-2">{children}</View>
          </ScrollView>
          {footer ? <ActionBar>{footer}</ActionBar> : null}
        </View>
      </HasTabBarContext>
    </ActionSheet>
  );
}
