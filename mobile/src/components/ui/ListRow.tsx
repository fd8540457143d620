import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/theme/useFontScale';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent, rowClass, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

interface ListRowProps extends RowContentProps {
  /** The current setting, shown before the chevron, or under the label when the text is large. */
  value?: string;
  leading?: ReactNode;
  /** May be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  value,
  leading,
  trailing,
  onPress,
  ...content
}: ListRowProps): ReactElement {
  const isValueStacked = useIsLargeText() && !content.description;
  const body = (
    <>
      {leading}
      <RowContent {...content} description={isValueStacked ? value : content.description} />
      {value && !isValueStacked ? (
        <AppText variant="label" color="muted" className="max-w-[40%] text-right font-medium">
          {value}
        </AppText>
      ) : null}
      {trailing ? (
        <View className="max-w-[50%]">
          <FontScaleLimit>{trailing}</FontScaleLimit>
        </View>
      ) : null}
    </>
  );

  if (!onPress) return <View className={rowClass}>{body}</View>;
  return (
    <SpringPressable onPress={onPress} className={rowClass}>
      {body}
      <Icon name="chevron-forward" size={18} color="outline" />
    </SpringPressable>
  );
}

/** A card of rows with a hairline between them. It renders nothing without a row. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View className="gap-2">
      {title ? (
        <AppText role="heading" variant="label" color="muted" className="px-1">
          {title}
        </AppText>
      ) : null}
      <Card className="gap-0 overflow-hidden py-0">
        {/* The negative margin clips the first row's hairline. */}
        {Children.map(children, (row) =>
          row ? <View className="-mt-px border-t border-hairline">{row}</View> : null,
        )}
      </Card>
    </View>
  );
}
