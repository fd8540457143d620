import type { IdentityStatus, PayoutSummary } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  CardHeader,
  ErrorNotice,
  IconTile,
  Notice,
  type IconName,
} from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';
import type { Tone } from '@/theme/tones';
import { useIdentityPolling, useStartIdentityCheck } from './useIdentityCheck';

interface StatusContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const contentByStatus: Record<IdentityStatus, StatusContent> = {
  none: {
    icon: 'id-card',
    tone: 'caution',
    title: 'Identity not verified',
    message: 'You pass one identity check before your first payout.',
  },
  pending: {
    icon: 'hourglass',
    tone: 'note',
    title: 'Identity check in progress',
    message: 'If you finished it, the result appears here. If not, pick up where you left off.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'bad',
    title: 'We couldn’t verify you',
    message: 'Check that your profile name matches your ID, then start again.',
  },
  verified: {
    icon: 'shield-checkmark',
    tone: 'good',
    title: 'Identity verified',
    message: 'Your profile and listings show the ID badge.',
  },
};

export function IdentityCard({ summary }: { summary: PayoutSummary }): ReactElement {
  const { idStatus, heldCents } = summary;
  const { icon, tone, title, message } = contentByStatus[idStatus];
  useIdentityPolling(idStatus);
  const identityCheck = useStartIdentityCheck();
  const hasIdentityChecks = useServerInfo().data?.hasIdentityChecks ?? true;
  const canStart = idStatus === 'none' || idStatus === 'failed';

  return (
    <Card>
      <View aria-live="polite" collapsable={false}>
        <CardHeader
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          description={message}
        />
      </View>
      {heldCents > 0 && idStatus !== 'verified' && (
        <Notice
          tone="caution"
          icon="pause-circle"
          message={`${formatMoney(heldCents)} is held for you. It can’t be paid out until your identity is verified.`}
        />
      )}
      {canStart && !hasIdentityChecks && (
        <Notice message="Identity checks are not set up yet, so payouts stay held for now." />
      )}
      <ErrorNotice error={identityCheck.error} />
      {canStart && hasIdentityChecks && (
        <Button label="Verify identity" size="small" onPress={() => router.push('/identity')} />
      )}
      {idStatus === 'pending' && (
        <>
          {identityCheck.data === 'pending' && (
            <Notice message="There is no result yet. We’ll tell you as soon as there is one." />
          )}
          <Button
            label="Continue the check"
            size="small"
            isLoading={identityCheck.isPending}
            onPress={() => identityCheck.mutate('pending')}
          />
          <Button
            label="Start again"
            variant="ghost"
            size="small"
            onPress={() => router.push('/identity')}
          />
        </>
      )}
    </Card>
  );
}
