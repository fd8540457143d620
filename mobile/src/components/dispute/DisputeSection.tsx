import {
  disputeReasonLabels,
  getFirstPaymentCents,
  type Booking,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import { getCounterpartName, nameParty } from '@/components/booking/party-names';
import { PhotoThumbnails } from '@/components/room-photos/PhotoThumbnails';
import { AppText, Card, CardHeader, DisclosureRow, IconTile, type IconName } from '@/components/ui';
import { useServerInfo, useServerNow } from '@/lib/api/server-info';
import { formatInstantInZone } from '@/lib/format-instant';
import type { Tone } from '@/theme/tones';

interface StatementProps {
  icon: IconName;
  tone: Tone;
  title: string;
  byline: string;
  text: string | null;
  photos?: string[];
}

function Statement({ icon, tone, title, byline, text, photos = [] }: StatementProps): ReactElement {
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        description={byline}
      />
      {text ? <AppText>{text}</AppText> : null}
      <PhotoThumbnails urls={photos} />
    </Card>
  );
}

/** The ruling first, then the tenant's report and the provider's reply. */
export function DisputeStatements({ booking }: { booking: Booking }): ReactElement | null {
  const { dispute, role, timeZone } = booking;
  if (!dispute) return null;
  const { reply, ruling } = dispute;
  const tenantName = role === 'tenant' ? 'You' : getCounterpartName(booking);
  const providerName = role === 'provider' ? 'You' : getCounterpartName(booking);
  const amount = formatMoney(getFirstPaymentCents(booking));
  const formatByline = (author: string, at: string): string =>
    `${author} · ${formatInstantInZone(at, timeZone)}`;

  return (
    <>
      {ruling && (
        <Statement
          icon="help-buoy"
          tone="note"
          title={
            ruling.outcome === 'refunded'
              ? `${amount} goes back to ${nameParty(booking, 'tenant')}`
              : `${amount} is released to ${nameParty(booking, 'provider')}`
          }
          byline={formatByline('Support', ruling.at)}
          text={ruling.note}
        />
      )}
      <Statement
        icon="chatbox"
        tone="caution"
        title={disputeReasonLabels[dispute.reason]}
        byline={formatByline(tenantName, dispute.openedAt)}
        text={dispute.details}
        photos={dispute.photos}
      />
      {reply && (
        <Statement
          icon="chatbox"
          tone="neutral"
          title="Reply"
          byline={formatByline(providerName, reply.at)}
          text={reply.details}
          photos={reply.photos}
        />
      )}
    </>
  );
}

function useExpectedAnswer(openedAt: string, timeZone: string): string {
  const serverInfo = useServerInfo().data;
  const now = useServerNow();
  if (!serverInfo) return '';
  const expectedAt = addHours(openedAt, serverInfo.supportResponseHours);
  return expectedAt > now
    ? `Expect an answer from support by ${formatInstantInZone(expectedAt.toISOString(), timeZone)}.`
    : `Support is taking longer than usual. You can write to ${serverInfo.supportEmail}.`;
}

interface DisputeRowProps {
  booking: Booking;
  dispute: NonNullable<Booking['dispute']>;
}

export function DisputeRow({ booking, dispute }: DisputeRowProps): ReactElement {
  const { reason, reply, ruling, openedAt } = dispute;
  const expectedAnswer = useExpectedAnswer(openedAt, booking.timeZone);
  const summary =
    reply && booking.role === 'tenant'
      ? `${getCounterpartName(booking)} replied`
      : disputeReasonLabels[reason];
  return (
    <DisclosureRow
      icon="flag"
      tone={ruling ? 'neutral' : 'caution'}
      label="Problem report"
      description={ruling ? 'Read support’s decision' : `${summary}. ${expectedAnswer}`}
    >
      <DisputeStatements booking={booking} />
    </DisclosureRow>
  );
}
