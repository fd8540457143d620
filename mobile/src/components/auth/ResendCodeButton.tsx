import { codeRules } from '@semestay/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText, Button, ErrorNotice, showToast } from '@/components/ui';
import { resendCode } from '@/lib/api/auth';
import { updateSentCode, useSentCodeStore } from '@/store/sent-code';

/** Reads the clock at each tick, because timers pause while the user is in their mail app. */
function useSecondsSinceSending(): number {
  const sentAt = useSentCodeStore((state) => state.sentCode?.sentAt ?? 0);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return differenceInSeconds(now, sentAt);
}

interface ResendCodeButtonProps {
  challengeId: string;
  onResent: () => void;
}

export function ResendCodeButton({ challengeId, onResent }: ResendCodeButtonProps): ReactElement {
  const waitSeconds = codeRules.resendDelaySeconds - useSecondsSinceSending();
  const resend = useMutation({
    mutationFn: () => resendCode(challengeId),
    onSuccess: (challenge) => {
      router.setParams(challenge);
      updateSentCode({ challengeId: challenge.challengeId, sentAt: Date.now() });
      showToast('A new code is on its way');
      onResent();
    },
  });

  if (waitSeconds > 0) {
    return (
      <AppText variant="label" color="muted" isTabular className="px-1 font-medium">
        {`No code? Ask for another in ${waitSeconds} ${waitSeconds === 1 ? 'second' : 'seconds'}.`}
      </AppText>
    );
  }
  return (
    <>
      <Button
        label="Resend code"
        variant="soft"
        size="small"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
      <ErrorNotice error={resend.error} />
    </>
  );
}
