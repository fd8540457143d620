import { bookingRequestSchema, sumRent } from '@semestay/contract/bookings';
import { formatMoney, type CalendarDate } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import {
  Card,
  DiscardGuard,
  KeyValueRow,
  Notice,
  ScrollBody,
  SpringPressable,
  SubmitButton,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { requestSplitStay } from '@/lib/api/split-stays';
import { MovingDayRow, StayPartRow } from './StayPartRow';

interface StayPart {
  listing: Listing;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const noteSchema = z.object({ note: bookingRequestSchema.shape.note });

function toRequest(
  { listing, ...dates }: StayPart,
  note: string,
): z.input<typeof bookingRequestSchema> {
  return {
    ...dates,
    note,
    listingId: listing.id,
    expectedRentCents: listing.priceCents,
    expectedDepositCents: listing.depositCents,
  };
}

function sumPartRent({ listing, ...dates }: StayPart): number {
  return sumRent({ ...dates, rentCents: listing.priceCents });
}

function StayPartCard({ part }: { part: StayPart }): ReactElement {
  return (
    <Card>
      <SpringPressable onPress={() => router.push(`/listing/${part.listing.id}`)}>
        <StayPartRow part={part} />
      </SpringPressable>
      <KeyValueRow label="Rent for these dates" value={formatMoney(sumPartRent(part))} />
      <KeyValueRow label="Refundable deposit" value={formatMoney(part.listing.depositCents)} />
    </Card>
  );
}

export function SplitStayForm({
  first,
  second,
}: {
  first: StayPart;
  second: StayPart;
}): ReactElement {
  const { form, submit, isSubmitting, submitError } = useSchemaForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      const bookings = await requestSplitStay({
        first: toRequest(first, note),
        second: toRequest(second, note),
      });
      router.replace(`/booking/${bookings.first.id}`);
    },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;

  const footer = (
    <>
      <KeyValueRow
        isTotal
        label="Total rent, USD"
        value={formatMoney(sumPartRent(first) + sumPartRent(second))}
      />
      <SubmitButton
        label="Request both"
        error={submitError}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} className="gap-3">
      <StayPartCard part={first} />
      <MovingDayRow date={second.startDate} />
      <StayPartCard part={second} />
      <Notice
        tone="good"
        icon="shield-checkmark"
        message={
          'You pay nothing now. ' +
          'Each place has its own agreement, and its first month and deposit go into escrow once ' +
          'that is signed. If either falls through, we tell you at once.'
        }
      />
      <FormField
        control={form.control}
        name="note"
        label="Note with both requests (optional)"
        kind="multiline"
        placeholder="Say who you are and what brings you to town."
      />
      <DiscardGuard isDirty={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </ScrollBody>
  );
}
