import { accountEndpoints } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { showToast } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { changePassword } from '@/lib/api/account-settings';
import { navigateBack } from '@/lib/navigation';

export function ChangePasswordScreen(): ReactElement {
  const schemaForm = useSchemaForm({
    schema: accountEndpoints.changePassword.body,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords) => {
      await changePassword(passwords);
      showToast('Your password is changed');
      navigateBack('/settings/security');
    },
  });

  return (
    <CredentialScreen
      icon="key-outline"
      title="Change password"
      description="You stay signed in here. Every other device is signed out."
      backHref="/settings/security"
      schemaForm={schemaForm}
      submitLabel="Save password"
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => schemaForm.form.setFocus('newPassword')}
      />
      <PasswordField
        name="newPassword"
        label="New password"
        isNew
        onSubmitEditing={schemaForm.submit}
      />
    </CredentialScreen>
  );
}
