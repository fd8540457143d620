import {
  isAcceptedAndLive,
  isConsentMissing,
  isUnpaidState,
  type Booking,
} from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Button, DisclosureRow, Notice } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';
import { describeAnswer, describeConsent } from './consent-wording';

interface ConsentProps {
  booking: Booking;
}

function getAskAction(booking: Booking): { label: string; onPress: () => void } | undefined {
  const { status, openRequest, answers } = booking.landlordConsent;
  const canAsk = booking.role === 'provider' && isAcceptedAndLive(booking) && status !== 'approved';
  if (!canAsk) return undefined;
  return {
    label: openRequest || answers.length > 0 ? 'Ask your landlord again' : 'Ask your landlord',
    onPress: () => router.navigate(`/booking/${booking.id}/landlord`),
  };
}

function describeNextStep(booking: Booking): string {
  if (booking.landlordConsent.openRequest) return 'A request is awaiting the landlord’s answer.';
  if (booking.role === 'provider') return '';
  return `${getCounterpartName(booking)} can ask the landlord from this booking.`;
}

/** For the screens that sign and pay. It renders nothing unless consent is missing. */
export function ConsentWarning({ booking }: ConsentProps): ReactElement | null {
  if (!isAcceptedAndLive(booking) || !isConsentMissing(booking.landlordConsent)) return null;
  const { tone, title, message } = describeConsent(booking);
  return (
    <Notice
      tone={tone}
      title={title}
      message={`${message} ${describeNextStep(booking)}`.trim()}
      action={getAskAction(booking)}
    />
  );
}

export function hasConsentSection(booking: Booking): boolean {
  return isAcceptedAndLive(booking) || booking.landlordConsent.answers.length > 0;
}

export function ConsentSection({ booking }: ConsentProps): ReactElement {
  const { openRequest, answers } = booking.landlordConsent;
  const { tone, shortTitle, message } = describeConsent(booking);
  const askAction = getAskAction(booking);
  const isUrgent = isConsentMissing(booking.landlordConsent) && isUnpaidState(booking.state);
  const history = answers.map((answer) => describeAnswer(answer, booking));
  if (isAcceptedAndLive(booking) && openRequest) {
    const time = formatInstantInZone(openRequest.sentAt, booking.timeZone);
    history.push(`Awaiting an answer from ${openRequest.email}, asked ${time}.`);
  }

  return (
    <DisclosureRow
      icon="ribbon"
      tone={tone}
      label="Landlord consent"
      description={shortTitle}
      isExpandedByDefault={isUrgent && askAction !== undefined && !booking.proposal}
    >
      <AppText variant="label" color="muted" className="font-regular">
        {message}
      </AppText>
      {history.map((line, index) => (
        <AppText key={index} variant="label" className="font-regular">
          {line}
        </AppText>
      ))}
      {askAction && <Button {...askAction} variant="soft" size="small" />}
    </DisclosureRow>
  );
}
