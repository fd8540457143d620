import {
  buildRentSchedule,
  getEarliestEndDate,
  meetsMinimumStay,
  sumAmounts,
} from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import {
  AppText,
  Chip,
  ChipRow,
  DateRangeCalendar,
  describeDateSelection,
  DiscardGuard,
  FieldError,
  FormField,
  Notice,
  ScrollBody,
  Section,
  SubmitButton,
} from '@/components/ui';
import { isUnavailableError } from '@/lib/api/errors';
import { useTeam } from '@/lib/api/teams';
import { PaymentPreview } from './PaymentPreview';
import { useStayRequestForm } from './useStayRequestForm';

function TeamNotice({ teamId }: { teamId: string }): ReactElement {
  const { data: team, error } = useTeam(teamId);
  if (isUnavailableError(error)) {
    return (
      <Notice
        tone="caution"
        message="This team has ended. Go back to request a spot for yourself."
      />
    );
  }

  const teammateName = team?.teammate.name || 'your teammate';
  return (
    <Notice
      icon="people"
      title={`Two spots, with ${teammateName}`}
      message="The provider accepts you both or neither. You each sign and pay for your own."
    />
  );
}

export function RequestForm({
  listing,
  teamId,
}: {
  listing: Listing;
  teamId?: string;
}): ReactElement {
  const {
    form,
    submit,
    isSubmitting,
    submitError,
    bookableRange,
    selectedRange,
    selectRange,
    dateError,
  } = useStayRequestForm(listing, teamId);
  const { dirtyFields, isSubmitSuccessful } = form.formState;
  const { startDate, endDate } = selectedRange;
  const terms =
    startDate && endDate && meetsMinimumStay(startDate, endDate)
      ? { startDate, endDate, rentCents: listing.priceCents }
      : null;

  function selectOneMonth(): void {
    const firstDate = startDate ?? bookableRange.startDate;
    selectRange({ startDate: firstDate, endDate: getEarliestEndDate(firstDate) });
  }

  const footer = (
    <>
      <AppText aria-live="polite" variant="label" className="text-center">
        {describeDateSelection(selectedRange)}
        {terms && ` · ${formatMoney(sumAmounts(buildRentSchedule(terms)))} rent`}
      </AppText>
      <FieldError message={dateError} />
      <SubmitButton
        label="Send request"
        error={submitError}
        isLoading={isSubmitting}
        isDisabled={!terms}
        onPress={submit}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <ListingRow
        size="small"
        title={listing.title}
        photoUrl={listing.photos[0]}
        priceCents={listing.priceCents}
        countryCode={listing.countryCode}
      />
      {teamId && <TeamNotice teamId={teamId} />}
      <Section
        title="Your dates"
        description={`Available ${formatDateRange(bookableRange.startDate, bookableRange.endDate)}`}
      >
        <ChipRow>
          <Chip label="All available dates" onPress={() => selectRange(bookableRange)} />
          <Chip label="One month" onPress={selectOneMonth} />
        </ChipRow>
        <DateRangeCalendar
          // The calendar reads its opening month once, and the server's date may arrive after that.
          key={bookableRange.startDate}
          value={selectedRange}
          onChange={selectRange}
          minDate={bookableRange.startDate}
          maxDate={bookableRange.endDate}
        />
      </Section>
      {terms && <PaymentPreview terms={terms} depositCents={listing.depositCents} />}
      <FormField
        control={form.control}
        name="note"
        label="Note to the provider (optional)"
        kind="multiline"
        placeholder="Say who you are and what brings you to town."
      />
      <DiscardGuard isDirty={Boolean(dirtyFields.note) && !isSubmitting && !isSubmitSuccessful} />
    </ScrollBody>
  );
}
