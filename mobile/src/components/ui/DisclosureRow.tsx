import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { RowContent, rowClass, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

interface DisclosureRowProps extends RowContentProps {
  /** Applies until the user toggles the row, so it may follow live data. */
  isExpandedByDefault?: boolean;
  children: ReactNode;
}

/** A row of a ListGroup that expands in place. */
export function DisclosureRow({
  isExpandedByDefault = false,
  children,
  ...content
}: DisclosureRowProps): ReactElement {
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;

  return (
    <View role="group" aria-label={content.label}>
      <SpringPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        className={rowClass}
      >
        <RowContent {...content} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="outline" />
      </SpringPressable>
      {isExpanded && <View className="gap-3 pb-4 pt-1">{children}</View>}
    </View>
  );
}
