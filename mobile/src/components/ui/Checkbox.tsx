import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { FieldError } from './FieldLayout';
import { Icon } from './Icon';
import { RowContent, rowClass } from './RowContent';
import { SpringPressable } from './SpringPressable';

interface CheckboxProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  isDisabled?: boolean;
}

export function Checkbox({
  value,
  onChange,
  error,
  isDisabled,
  ...content
}: CheckboxProps): ReactElement {
  return (
    <View>
      <SpringPressable
        role="checkbox"
        aria-checked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        className={mergeClasses(
          rowClass,
          content.description && 'items-start',
          isDisabled && 'opacity-40',
        )}
      >
        <View
          className={mergeClasses(
            'h-6 w-6 items-center justify-center rounded-[8px] border-2',
            value ? 'border-accent bg-accent' : 'border-outline',
          )}
        >
          {value && <Icon name="checkmark-sharp" size={16} color="on-accent" />}
        </View>
        <RowContent {...content} />
      </SpringPressable>
      <FieldError message={error} />
    </View>
  );
}
