import { accountEndpoints } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { PasswordField } from '@/components/auth/PasswordField';
import { AppText, Sheet, showToast, SubmitButton, type SheetControlProps } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { deleteAccount } from '@/lib/api/account-settings';

export function DeleteAccountSheet(sheetProps: SheetControlProps): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: accountEndpoints.deleteMe.body,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await deleteAccount(password);
      showToast('Your account is deleted');
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title="Delete your account?"
      footer={
        <SubmitButton
          label="Delete for good"
          error={submitError}
          tone="bad"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="muted">This can’t be undone. Enter your password to confirm.</AppText>
      <FormProvider {...form}>
        <PasswordField onSubmitEditing={submit} />
      </FormProvider>
    </Sheet>
  );
}
