import { contactLabels, type CodeAnswer } from '@semestay/contract/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { getInitialContactForm, signInFormSchema } from '@/components/auth/contact-form';
import { ContactField } from '@/components/auth/ContactField';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { openCodeEntry, usePendingChallenge } from '@/components/auth/pending-challenge';
import { showToast } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmContactChange, requestContactChange } from '@/lib/api/account-settings';

/** Adds or changes an email address or a phone number. */
export function ChangeContactScreen(): ReactElement {
  const contactKind = useLocalSearchParams().kind === 'phone' ? 'phone' : 'email';
  const routePath = `/settings/contact/${contactKind}`;
  const challenge = usePendingChallenge();
  const schemaForm = useSchemaForm({
    schema: signInFormSchema,
    defaultValues: { ...getInitialContactForm(), contactKind, password: '' },
    onSubmit: async (values) =>
      openCodeEntry(routePath, await requestContactChange(values), values),
  });

  async function confirmCode(answer: CodeAnswer, contact: string): Promise<void> {
    await confirmContactChange(answer, contact);
    showToast(`${contactLabels[contactKind]} saved`);
    router.dismissTo('/settings/security');
  }

  if (challenge)
    return (
      <CodeEntryScreen
        challenge={challenge}
        backHref={routePath}
        onConfirm={(answer) => confirmCode(answer, challenge.contact)}
      />
    );
  return (
    <CredentialScreen
      icon={contactKind === 'email' ? 'mail-outline' : 'call-outline'}
      title={`New ${contactLabels[contactKind].toLowerCase()}`}
      description="We’ll send a code there. Nothing changes until you enter it."
      backHref="/settings/security"
      schemaForm={schemaForm}
      submitLabel="Send code"
    >
      <ContactField isKindFixed onSubmitEditing={() => schemaForm.form.setFocus('password')} />
      <PasswordField label="Current password" onSubmitEditing={schemaForm.submit} />
    </CredentialScreen>
  );
}
