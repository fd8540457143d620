import { accountEndpoints, accountRefusals, type CodeAnswer } from '@semestay/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';
import { CredentialScreen } from '@/components/auth/CredentialScreen';
import { openCodeEntry, usePendingChallenge } from '@/components/auth/pending-challenge';
import { UnknownSchoolNotice } from '@/components/settings/UnknownSchoolNotice';
import { showToast } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { confirmSchoolEmail, requestSchoolEmail } from '@/lib/api/account-settings';
import { isRefusal } from '@/lib/api/errors';

const ROUTE_PATH = '/settings/school-email';

async function confirmCode(answer: CodeAnswer, email: string): Promise<void> {
  await confirmSchoolEmail(answer, email);
  showToast('Student badge added');
  router.dismissTo('/settings/verification');
}

export function SchoolEmailScreen(): ReactElement {
  const challenge = usePendingChallenge();
  const [unknownDomain, setUnknownDomain] = useState<string>();
  const schemaForm = useSchemaForm({
    schema: accountEndpoints.requestSchoolEmail.body,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      setUnknownDomain(undefined);
      try {
        openCodeEntry(ROUTE_PATH, await requestSchoolEmail(email), { email });
      } catch (error) {
        if (isRefusal(error, accountRefusals.unknownSchool)) setUnknownDomain(email.split('@')[1]);
        throw error;
      }
    },
  });

  if (challenge)
    return (
      <CodeEntryScreen
        challenge={challenge}
        backHref={ROUTE_PATH}
        onConfirm={(answer) => confirmCode(answer, challenge.contact)}
      />
    );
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
      {unknownDomain && <UnknownSchoolNotice domain={unknownDomain} />}
    </CredentialScreen>
  );
}
