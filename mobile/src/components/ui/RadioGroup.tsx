import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Chip } from './Chip';
import { FieldLayout } from './FieldLayout';
import { RowContent, rowClass, type RowContentProps } from './RowContent';
import { SpringPressable } from './SpringPressable';

interface RadioProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

function RadioRow({ isSelected, onPress, ...content }: RadioProps): ReactElement {
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        rowClass,
        'rounded-control border-[1.5px] px-4',
        isSelected ? 'border-accent' : 'border-hairline',
      )}
    >
      <RowContent {...content} />
      <View
        className={mergeClasses(
          'h-6 w-6 rounded-full',
          isSelected ? 'border-[7px] border-accent' : 'border-2 border-outline',
        )}
      />
    </SpringPressable>
  );
}

function RadioChip(props: RadioProps): ReactElement {
  return <Chip role="radio" {...props} />;
}

interface RadioGroupProps<Value> {
  label: string;
  options: readonly (RowContentProps & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  variant?: 'rows' | 'chips';
  hint?: string;
  error?: string;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'rows',
  hint,
  error,
}: RadioGroupProps<Value>): ReactElement {
  const Radio = variant === 'rows' ? RadioRow : RadioChip;
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        className={mergeClasses('gap-2', variant === 'chips' && 'flex-row flex-wrap')}
      >
        {options.map(({ value: optionValue, ...content }) => (
          <Radio
            key={content.label}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...content}
          />
        ))}
      </View>
    </FieldLayout>
  );
}
