import { codeRules } from '@semestay/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText, Button, ErrorNotice, showToast } from '@/components/ui';
import { resendCode } from '@/lib/api/auth';

/** Reads the clock at each tick, because timers pause while the user is in their mail app. */
function useSecondsSinceMount(): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const mountTime = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(Date.now(), mountTime)),
      500,
    );
    return () => clearInterval(timer);
  }, []);
  return elapsedSeconds;
}

interface ResendCodeButtonProps {
  challengeId: string;
  onResent: () => void;
}

/** Give it `challengeId` as its key, so that each new code restarts the countdown. */
export function ResendCodeButton({ challengeId, onResent }: ResendCodeButtonProps): ReactElement {
  const waitSeconds = codeRules.resendDelaySeconds - useSecondsSinceMount();
  const resend = useMutation({
    mutationFn: () => resendCode(challengeId),
    onSuccess: (challenge) => {
      router.setParams(challenge);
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
