import { existingPasswordSchema } from '@semestay/contract/accounts';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { PasswordField } from '@/components/auth/PasswordField';
import { AppText, Sheet, SubmitButton, type SheetControlProps } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const passwordFormSchema = z.object({ password: existingPasswordSchema });

interface PasswordConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: (password: string) => Promise<void>;
}

/** Asks for the password before a destructive change. */
export function PasswordConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
}: PasswordConfirmSheetProps): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onConfirm(password),
  });
  const { reset } = form;
  useEffect(() => {
    if (!isOpen) reset();
  }, [isOpen, reset]);

  const footer = (
    <SubmitButton
      label={confirmLabel}
      error={submitError}
      tone="bad"
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} footer={footer}>
      <AppText color="muted">{`${message} Enter your password to confirm.`}</AppText>
      <FormProvider {...form}>
        <PasswordField onSubmitEditing={submit} />
      </FormProvider>
    </Sheet>
  );
}
