import { accountEndpoints } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { showToast } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmPasswordReset } from '@/lib/api/auth';
import { ChallengeCodeField } from './ChallengeCodeField';
import { ContactText } from './ContactText';
import { CredentialScreen } from './CredentialScreen';
import { LostContactNotice } from './LostContactNotice';
import { PasswordField } from './PasswordField';
import type { PendingChallenge } from './pending-challenge';

const resetFormSchema = accountEndpoints.confirmPasswordReset.body.pick({
  code: true,
  password: true,
});

/** The second step of a password reset. */
export function NewPasswordScreen({ challengeId, contact }: PendingChallenge): ReactElement {
  const schemaForm = useSchemaForm({
    schema: resetFormSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await confirmPasswordReset({ challengeId, ...values }, contact);
      showToast('Your password is changed');
    },
  });

  return (
    <CredentialScreen
      icon="key-outline"
      title="Choose a new password"
      description={
        <>
          If <ContactText contact={contact} /> has an account, a code is on its way there.
        </>
      }
      backHref="/reset"
      schemaForm={schemaForm}
      submitLabel="Save password"
    >
      <ChallengeCodeField
        challengeId={challengeId}
        onComplete={() => schemaForm.form.setFocus('password')}
      />
      <PasswordField label="New password" isNew onSubmitEditing={schemaForm.submit} />
      <LostContactNotice />
    </CredentialScreen>
  );
}
