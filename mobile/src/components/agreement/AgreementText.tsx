import { parseAgreementText, type AgreementTerms } from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, KeyValueRow } from '@/components/ui';
import { AGREEMENT_TITLE } from '@/lib/documents/agreement-document';

export function KeyTerms({ terms }: { terms: AgreementTerms }): ReactElement {
  return (
    <Card variant="raised">
      <View className="gap-1">
        <AppText role="heading" variant="title">
          Key terms
        </AppText>
        <AppText color="muted">{terms.address}</AppText>
      </View>
      <Divider />
      <KeyValueRow label="Tenant" value={terms.tenantName} />
      <KeyValueRow label="Provider" value={terms.providerName} />
      <KeyValueRow label="Dates" value={formatDateRange(terms.startDate, terms.endDate)} />
      <KeyValueRow label="Monthly rent" value={`${formatMoney(terms.rentCents)} USD`} />
      <KeyValueRow label="Deposit" value={`${formatMoney(terms.depositCents)} USD`} />
    </Card>
  );
}

export function AgreementText({ bodyText }: { bodyText: string }): ReactElement {
  return (
    <Card className="gap-5 p-5">
      <AppText role="heading" variant="title">
        {AGREEMENT_TITLE}
      </AppText>
      {parseAgreementText(bodyText).map(({ heading, text }, index) => (
        <View key={index} className="gap-2">
          <AppText
            role="heading"

            className="font-extrabold"
          >
            {heading}
          </AppText>
          {text
            .split('\n')
            .filter(Boolean)
            .map((paragraph, paragraphIndex) => (
              <AppText key={paragraphIndex} selectable>
                {paragraph}
              </AppText>
            ))}
        </View>
      ))}
    </Card>
  );
}
