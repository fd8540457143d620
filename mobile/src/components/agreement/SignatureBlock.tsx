import type { ReactElement } from 'react';
import { View } from 'react-native';
import { roleLabels } from '@/components/booking/party-names';
import { AppText, Badge, Card, Divider } from '@/components/ui';
import type { Signature } from '@/lib/documents/agreement-document';
import { formatInstantInZone } from '@/lib/format-instant';

interface SignatureBlockProps {
  signature: Signature;
  timeZone: string;
}

export function SignatureBlock({ signature, timeZone }: SignatureBlockProps): ReactElement {
  const { role, partyName, signedName, signedAt } = signature;
  return (
    <Card role="group" aria-label={`${roleLabels[role]} signature`}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" color="muted">
          {roleLabels[role]}
        </AppText>
        {signedAt ? (
          <Badge label="Signed" tone="good" icon="checkmark-circle" />
        ) : (
          <Badge label="Not signed yet" icon="time-outline" />
        )}
      </View>
      <AppText
        variant="title"
        color={signedAt ? 'foreground' : 'muted'}
        className={signedAt ? '' : 'font-regular'}
      >
        {signedName ?? partyName}
      </AppText>
      {signedAt && (
        <>
          <Divider />
          <AppText variant="caption" color="muted">
            Signed electronically on {formatInstantInZone(signedAt, timeZone)}
          </AppText>
        </>
      )}
    </Card>
  );
}
