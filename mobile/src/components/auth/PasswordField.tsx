import { passwordRules } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';

const NEW_PASSWORD_HINT = `At least ${passwordRules.minLength} characters. Try a few unrelated words.`;

interface PasswordFieldProps {
  name?: string;
  label?: string;
  /** Shows the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField({
  name = 'password',
  label = 'Password',
  isNew = false,
  onSubmitEditing,
}: PasswordFieldProps): ReactElement {
  const { control } = useFormContext();
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      kind="password"
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
