import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldLayout';
import { useIsExtraLargeText } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { RowContent, rowClass, type RowContentProps } from './RowContent';

interface StepperProps extends RowContentProps {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  error?: string;
}

/** Its buttons are named "Decrease label" and "Increase label". */
export function Stepper({
  value,
  min,
  max,
  onChange,
  error,
  ...content
}: StepperProps): ReactElement {
  const isStacked = useIsExtraLargeText();
  const rowContent = <RowContent {...content} />;
  return (
    <View>
      {isStacked && <View className="flex-row pt-2.5">{rowContent}</View>}
      <View className={rowClass}>
        {!isStacked && rowContent}
        <IconButton
          icon="remove"
          label={`Decrease ${content.label}`}
          size="small"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="title" isTabular aria-live="polite" className="min-w-7 text-center">
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${content.label}`}
          size="small"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
