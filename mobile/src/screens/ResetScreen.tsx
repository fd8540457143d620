import type { ReactElement } from 'react';
import { contactFormSchema, getInitialContactForm } from '@/components/auth/contact-form';
import { ContactField } from '@/components/auth/ContactField';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { NewPasswordScreen } from '@/components/auth/NewPasswordScreen';
import { openCodeEntry, usePendingChallenge } from '@/components/auth/pending-challenge';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { requestPasswordReset } from '@/lib/api/auth';

export function ResetScreen(): ReactElement {
  const challenge = usePendingChallenge();
  const schemaForm = useSchemaForm({
    schema: contactFormSchema,
    defaultValues: getInitialContactForm(),
    onSubmit: async (values) => openCodeEntry('/reset', await requestPasswordReset(values), values),
  });

  if (challenge) return <NewPasswordScreen {...challenge} />;
  return (
    <CredentialScreen
      icon="key-outline"
      title="Forgot password"
      description="Enter the email or phone number on your account, and we’ll send a reset code."
      backHref="/sign-in"
      schemaForm={schemaForm}
      submitLabel="Send code"
    >
      <ContactField onSubmitEditing={schemaForm.submit} />
    </CredentialScreen>
  );
}
