import { getProposalHeadline, type Booking } from '@semestay/contract/bookings';
import { parseCardBody, type CardContent } from '@semestay/contract/chat';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BookingMainAction } from '@/components/booking/BookingNextAction';
import { getCounterpartName } from '@/components/booking/party-names';
import { ProposalCard } from '@/components/proposal/ProposalCard';
import { AppText, Button, Card, Decoration, IconTile } from '@/components/ui';
import { useBooking } from '@/lib/api/bookings';
import { formatClockTime } from '@/lib/format-message-time';
import type { ChatRow } from './chat-rows';

interface EventCardProps extends Required<CardContent> {
  row: ChatRow;
  children?: ReactNode;
}

function BulletItem({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      <AppText aria-hidden variant="label" color="muted">
        •
      </AppText>
      <AppText variant="label" color="muted" className="flex-1 font-regular">
        {text}
      </AppText>
    </View>
  );
}

function EventCard({
  row: { sentAt, isLatestCard },
  title,
  text,
  items,
  children,
}: EventCardProps): ReactElement {
  return (
    <Card className="my-1 w-full max-w-[400px] self-center">
      <View className="flex-row gap-3">
        <Decoration>
          <IconTile icon="calendar" tone={isLatestCard ? 'accent' : 'neutral'} />
        </Decoration>
        <View className="flex-1 gap-0.5">
          <AppText className="font-bold">{title}</AppText>
          {text !== '' && (
            <AppText variant="label" color="muted" className="font-regular">
              {text}
            </AppText>
          )}
          {items.map((item, index) => (
            <BulletItem key={index} text={item} />
          ))}
          <AppText variant="caption" color="muted">
            {sentAt && formatClockTime(sentAt)}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Who made the open proposal, when `cardTitle` announces it. ProposalCard shows its terms. */
function describeProposer(booking: Booking | undefined, cardTitle: string): string | undefined {
  if (!booking?.proposal) return undefined;
  const { title, predicate } = getProposalHeadline(booking.state, booking.proposal.kind);
  const proposer =
    booking.proposal.proposedBy === booking.role ? 'You' : getCounterpartName(booking);
  return title === cardTitle ? `${proposer} ${predicate}` : undefined;
}

function LatestEventCard({
  bookingId,
  ...card
}: EventCardProps & { bookingId: string }): ReactElement {
  const { data: booking } = useBooking(bookingId);
  return (
    <EventCard {...card} text={describeProposer(booking, card.title) ?? card.text}>
      <View className="gap-2">
        {booking && <ProposalCard booking={booking} />}
        {booking && <BookingMainAction booking={booking} />}
        <Button
          label="View booking"
          variant="soft"
          tone="neutral"
          size="small"
          onPress={() => router.navigate(`/booking/${bookingId}`)}
        />
      </View>
    </EventCard>
  );
}

export function BookingCard({ row }: { row: ChatRow }): ReactElement {
  const { bookingId, body } = row.content;
  const card = { row, ...parseCardBody(body) };
  return row.isLatestCard && bookingId ? (
    <LatestEventCard {...card} bookingId={bookingId} />
  ) : (
    <EventCard {...card} />
  );
}
