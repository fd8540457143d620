import {
  codeAnswerSchema,
  codeRules,
  getContactKind,
  type CodeAnswer,
} from '@semestay/contract/accounts';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useIsCodeRefused } from '@/lib/api/code-delivery';
import { clearSentCode } from '@/store/sent-code';
import { ChallengeCodeField } from './ChallengeCodeField';
import { ContactText } from './ContactText';
import { CredentialScreen } from './CredentialScreen';
import type { PendingChallenge } from './pending-challenge';
import { RefusedCodeScreen } from './RefusedCodeScreen';

const codeFormSchema = codeAnswerSchema.pick({ code: true });

const headingsByKind = {
  email: { icon: 'mail-open-outline', title: 'Check your email' },
  phone: { icon: 'chatbubble-ellipses-outline', title: 'Check your texts' },
} as const;

interface CodeEntryScreenProps {
  challenge: PendingChallenge;
  backHref: Href;
  onConfirm: (answer: CodeAnswer) => Promise<void>;
  children?: ReactNode;
}

export function CodeEntryScreen({
  challenge: { challengeId, contact },
  backHref,
  onConfirm,
  children,
}: CodeEntryScreenProps): ReactElement {
  const isRefused = useIsCodeRefused(challengeId);
  const schemaForm = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await onConfirm({ challengeId, code });
      clearSentCode();
    },
  });

  if (isRefused) return <RefusedCodeScreen contact={contact} backHref={backHref} />;
  return (
    <CredentialScreen
      {...headingsByKind[getContactKind(contact)]}
      description={
        <>
          Enter the code we sent to <ContactText contact={contact} />. It lasts{' '}
          {codeRules.lifetimeMinutes} minutes.
        </>
      }
      backHref={backHref}
      schemaForm={schemaForm}
      submitLabel="Confirm"
    >
      <ChallengeCodeField challengeId={challengeId} onComplete={schemaForm.submit} />
      {children}
    </CredentialScreen>
  );
}
