import type { SafetyNotice } from '@semestay/contract/chat';
import { useState, type ReactElement } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Notice } from '@/components/ui';

const warnings: Record<SafetyNotice, { title: string; message: string }> = {
  outside_payment: {
    title: 'Pay only in Semestay',
    message:
      'We hold your first payment until you move in. Money sent any other way isn’t protected, and usually can’t be recovered.',
  },
  sign_in_code: {
    title: 'Never share a code or password',
    message: 'Whoever has it can take over your account. Semestay will never ask for one in chat.',
  },
};

const providerWarnings: typeof warnings = {
  ...warnings,
  outside_payment: {
    title: 'Take payment only in Semestay',
    message:
      'A check or a transfer can be fake, or be taken back after you hand over the keys. Never send back an “overpayment”.',
  },
};

interface ScamWarningProps {
  notice: SafetyNotice;
  messageId: string;
  /** Whether the reader is the one who would be paid. */
  isProvider: boolean;
}

export function ScamWarning({ notice, messageId, isProvider }: ScamWarningProps): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Notice
        {...(isProvider ? providerWarnings : warnings)[notice]}
        tone="caution"
        action={{ label: 'Report message', onPress: () => setIsReporting(true) }}
        className="w-full max-w-[400px]"
      />
      <ReportSheet
        targetType="message"
        targetId={messageId}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
