import { appendPerSpot, listingLimits } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { DateRangeField, FieldError, ListGroup, Stepper, SwitchRow } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useToday } from '@/lib/api/server-info';
import type { ListingForm } from './listing-form';
import { PriceGuideNotice } from './PriceGuideNotice';
import { UtilitiesFields } from './UtilitiesFields';

export function PriceStep({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const today = useToday();
  const dates = useController({ control, name: 'dates' });
  const spots = useController({ control, name: 'spotsTotal' });
  const remainingDates = useController({ control, name: 'letRemainingDates' });
  const startDate = dates.field.value?.startDate ?? today;
  const formatAmountLabel = (name: string): string =>
    `${appendPerSpot(name, { spotsTotal: spots.field.value })} (USD)`;

  return (
    <>
      <ListGroup>
        <Stepper
          label="Total spots"
          description="One for each tenant"
          min={1}
          max={listingLimits.spotCount}
          value={spots.field.value}
          onChange={spots.field.onChange}
          error={spots.fieldState.error?.message}
        />
      </ListGroup>
      <FormField
        control={control}
        name="price"
        kind="amount"
        label={formatAmountLabel('Monthly rent')}
      />
      <PriceGuideNotice form={form} />
      <FormField
        control={control}
        name="deposit"
        kind="amount"
        label={formatAmountLabel('Deposit')}
        hint="Leave it empty for no deposit. You return it within 14 days of the stay’s end."
      />
      <DateRangeField
        label="Available dates"
        hint="The shortest stay is one month."
        minDate={startDate < today ? startDate : today}
        value={dates.field.value}
        onChange={dates.field.onChange}
        error={dates.fieldState.error?.message}
      />
      {/* Below the switch, the footer would cover it. */}
      <FieldError message={remainingDates.fieldState.error?.message} />
      <ListGroup>
        <SwitchRow
          label="Let the remaining dates"
          description="A booking takes only its own days. Any month or more that is left stays on offer."
          value={remainingDates.field.value}
          onChange={remainingDates.field.onChange}
        />
      </ListGroup>
      <UtilitiesFields form={form} />
    </>
  );
}
