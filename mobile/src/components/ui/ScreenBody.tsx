import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { scrollRegionProps } from '@/lib/browser';
import { mergeClasses } from '@/theme/merge-classes';
import { gutter } from '@/theme/tokens';
import { useBottomInset } from './bottom-inset';
import { FontScaleLimit } from './FontScaleLimit';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the error line under a focused field visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

export function ActionBar(props: Pick<ViewProps, 'children' | 'style' | 'onLayout'>): ReactElement {
  return (
    <FontScaleLimit>
      <View className="gap-2 border-t border-hairline bg-page px-4 py-3" {...props} />
    </FontScaleLimit>
  );
}

interface BodyProps {
  children: ReactNode;
  className?: string;
}

interface ScrollBodyProps extends BodyProps, Pick<ScrollViewProps, 'onScroll'> {
  /** Pinned in an action bar above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content with gutters and a 16-point gap. It keeps the focused field in view. */
export function ScrollBody({
  children,
  className,
  footer,
  onRefresh,
  onScroll,
  ref,
}: ScrollBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        {...scrollRegionProps}
        ref={ref}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset + gutter }}
      >
        <View className={mergeClasses('grow gap-4 p-4', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Content that fills the screen without scrolling or gutters, and shrinks for the keyboard. */
export function FixedBody({ children, className }: BodyProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View className={mergeClasses('flex-1', className)} style={{ marginBottom: bottomInset }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
