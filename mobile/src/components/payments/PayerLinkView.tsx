import type { Booking } from '@semestay/contract/bookings';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Deadline } from '@/components/booking/Deadline';
import {
  AppText,
  Button,
  ConfirmSheet,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  ScrollBody,
  showToast,
} from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { shareLink } from '@/lib/share-link';
import { describeRentCover } from './PayerLinkRow';

export function PayerLinkView({ booking }: { booking: Booking }): ReactElement {
  const { id, payerLink } = booking;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rentCover = describeRentCover(booking);
  const share = useMutation({
    mutationFn: async () => {
      const { url } = await sendBookingCommand('POST /bookings/:id/payer-link', { id });
      const outcome = await shareLink('Here is the link to pay for my room on Semestay.', url);
      if (outcome === 'copied') showToast('Link copied.');
    },
  });

  const footer = (
    <>
      <ErrorNotice error={share.error} />
      <Button
        label="Share link"
        icon="share-outline"
        isLoading={share.isPending}
        onPress={share.mutate}
      />
      {payerLink && (
        <Button
          label="Turn off the link"
          variant="ghost"
          tone="bad"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </>
  );

  return (
    <>
      <ScrollBody footer={footer}>
        {rentCover && <Notice tone="good" title="Your rent is covered" message={rentCover} />}
        <AppText color="muted">
          A parent or sponsor can pay with their own card, with no account and no app.
        </AppText>
        <ListGroup>
          <ListRow
            icon="eye"
            label="What they see"
            description="The dates, the rent and the agreement with its address. So does anyone they pass the link to."
          />
          <ListRow
            icon="card"
            label="What they can do"
            description="Pay what is due, and cover later rent if they choose. Refunds go back to their card."
          />
          <ListRow
            icon="key"
            label="What stays with you"
            description="Only you sign, cancel, confirm move-in or report a problem."
          />
        </ListGroup>
        {booking.state === 'signed' && <Deadline booking={booking} />}
      </ScrollBody>
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Turn off the link?"
        message="It stops working for everyone who has it, and any later rent is yours to pay. What was paid stays paid."
        confirmLabel="Turn off"
        isDestructive
        onConfirm={() => sendBookingCommand('DELETE /bookings/:id/payer-link', { id })}
      />
    </>
  );
}
