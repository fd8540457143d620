import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { maxFontScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame. Give it an `aria-label`. */
export function BareInput({ className, ...inputProps }: BareInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScale}
      className={mergeClasses(
        'min-w-0 flex-1 py-3 font-regular text-foreground',
        inputProps.multiline ? 'text-body' : 'text-single-line',
        className,
      )}
      {...inputProps}
    />
  );
}
