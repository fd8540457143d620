import { accountEndpoints, type CodeAnswer } from '@semestay/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { openCodeEntry, usePendingChallenge } from '@/components/auth/pending-challenge';
import { FormField, showToast } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmSchoolEmail, requestSchoolEmail } from '@/lib/api/account-settings';

const ROUTE_PATH = '/settings/school-email';

async function confirmCode(answer: CodeAnswer): Promise<void> {
  await confirmSchoolEmail(answer);
  showToast('Student badge added');
  router.dismissTo('/settings/verification');
}

export default function SchoolEmailScreen(): ReactElement {
  const challenge = usePendingChallenge();
  const schemaForm = useSchemaForm({
    schema: accountEndpoints.requestSchoolEmail.body,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) =>
      openCodeEntry(ROUTE_PATH, await requestSchoolEmail(email), { email }),
  });

  if (challenge)
    return <CodeEntryScreen challenge={challenge} backHref={ROUTE_PATH} onConfirm={confirmCode} />;
  return (
    <CredentialScreen
      icon="school-outline"
      title="Get your student badge"
      description="We’ll send a code to your school address. Others see the school’s name, never the address."
      backHref="/settings/verification"
      schemaForm={schemaForm}
      submitLabel="Send code"
    >
      <FormField
        control={schemaForm.form.control}
        name="email"
        kind="email"
        label="School email"
        icon="mail-outline"
        placeholder="you@school.edu"
        onSubmitEditing={schemaForm.submit}
      />
    </CredentialScreen>
  );
}
