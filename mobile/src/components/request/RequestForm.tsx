import {
  bookingRefusals,
  buildRentSchedule,
  meetsMinimumStay,
  sumAmounts,
} from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import { formatMoney } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { ListingRow } from '@/components/listing/ListingRow';
import {
  AppText,
  describeDateSelection,
  DiscardGuard,
  FieldError,
  Notice,
  ScrollBody,
  SubmitButton,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { isRefusal, isUnavailableError } from '@/lib/api/errors';
import { useTeam } from '@/lib/api/teams';
import { OfferSection, useOfferForm } from './OfferSection';
import { PaymentPreview } from './PaymentPreview';
import { PriceChangeNotice } from './PriceChangeNotice';
import { StayDatesSection } from './StayDatesSection';
import { useStayRequestForm } from './useStayRequestForm';

function TeamNotice({
  teamId,
  providerName,
}: {
  teamId: string;
  providerName: string;
}): ReactElement {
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
      message={`${providerName} accepts you both or neither. You each sign and pay for your own.`}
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
  const providerName = getDisplayName(listing.provider.name);
  const offerForm = useOfferForm(listing);
  const { amounts, isOffering } = offerForm;
  const {
    form,
    submit,
    isSubmitting,
    submitError,
    requestableDates,
    selectedRange,
    selectRange,
    dateError,
  } = useStayRequestForm(listing, teamId, isOffering ? amounts : undefined);
  const { dirtyFields, isSubmitSuccessful } = form.formState;
  const { startDate, endDate } = selectedRange;
  const terms =
    startDate && endDate && meetsMinimumStay(startDate, endDate) && !dateError && amounts
      ? { startDate, endDate, ...amounts }
      : null;

  const isPriceRefused = isRefusal(submitError, bookingRefusals.termsChanged);

  const footer = (
    <>
      <AppText aria-live="polite" variant="label" className="text-center">
        {describeDateSelection(selectedRange)}
        {terms && ` · ${formatMoney(sumAmounts(buildRentSchedule(terms)))}\u00a0rent`}
      </AppText>
      <FieldError message={dateError} />
      <PriceChangeNotice listing={listing} wasRefused={isPriceRefused} />
      <SubmitButton
        label={isPriceRefused ? 'Send at the new price' : 'Send request'}
        error={isPriceRefused ? null : submitError}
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
        pricing={listing}
      />
      {teamId && <TeamNotice teamId={teamId} providerName={providerName} />}
      <StayDatesSection
        requestableDates={requestableDates}
        value={selectedRange}
        onChange={selectRange}
      />
      <OfferSection {...offerForm} providerName={providerName} />
      {terms && <PaymentPreview terms={terms} depositCents={terms.depositCents} />}
      <FormField
        control={form.control}
        name="note"
        label={`Note to ${providerName} (optional)`}
        kind="multiline"
        placeholder="Say who you are and what brings you to town."
      />
      <DiscardGuard
        isDirty={(Boolean(dirtyFields.note) || isOffering) && !isSubmitting && !isSubmitSuccessful}
      />
    </ScrollBody>
  );
}
