import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { FieldLayout, getFieldBoxClass } from './FieldLayout';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface PickerFieldProps {
  label: string;
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** Looks like a Field and opens a sheet. Its accessible name is "label: value". */
export function PickerField({
  label,
  value,
  placeholder,
  onPress,
  icon,
  hint,
  error,
  isDisabled,
}: PickerFieldProps): ReactElement {
  const shownText = value || placeholder;
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <SpringPressable
        aria-label={`${label}: ${shownText}`}
        isDisabled={isDisabled}
        onPress={onPress}
        className={getFieldBoxClass(false, error)}
      >
        {icon && (
          <Decoration>
            <Icon name={icon} color="muted" />
          </Decoration>
        )}
        <AppText color={value && !isDisabled ? 'foreground' : 'muted'} className="flex-1 py-3">
          {shownText}
        </AppText>
        <Icon name={isDisabled ? 'lock-closed-outline' : 'chevron-down'} size={18} color="muted" />
      </SpringPressable>
    </FieldLayout>
  );
}
