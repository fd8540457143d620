import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { useFontScale } from '@/theme/useFontScale';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldLayout, getFieldBoxClass } from './FieldLayout';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const TEXT_AREA_MIN_HEIGHT = 112;

const inputPropsByKind = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top', className: 'py-4' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  amount: { inputMode: 'decimal', placeholder: '0.00' },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends BareInputProps {
  label: string;
  /** `multiline` is a text area, `password` adds a reveal button, `amount` a dollar sign. */
  kind?: keyof typeof inputPropsByKind;
  icon?: IconName;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({
  label,
  kind = 'text',
  icon,
  hint,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const fontScale = useFontScale();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldLayout
      label={label}
      hint={hint}
      error={error}
      messageId={messageId}
      className={className}
    >
      <View className={getFieldBoxClass(isFocused, error)}>
        {icon && (
          <Decoration>
            <Icon name={icon} color={isFocused ? 'accent' : 'muted'} />
          </Decoration>
        )}
        {leading}
        {kind === 'amount' && (
          <AppText aria-hidden color="muted" className="font-bold">
            $
          </AppText>
        )}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          secureTextEntry={kind === 'password' && !isRevealed}
          className="self-stretch"
          style={kind === 'multiline' && { minHeight: TEXT_AREA_MIN_HEIGHT * fontScale }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputPropsByKind[kind]}
          {...inputProps}
        />
        {trailing}
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="ghost"
            size="small"
            className="-mr-2.5"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldLayout>
  );
}
