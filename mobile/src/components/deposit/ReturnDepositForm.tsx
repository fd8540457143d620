import {
  bookingLimits,
  sumAmounts,
  type Booking,
  type Deduction,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { Deadline } from '@/components/booking/Deadline';
import { getCounterpartName } from '@/components/booking/party-names';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  DiscardGuard,
  IconButton,
  ScrollBody,
  Section,
} from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { sendBookingCommand } from '@/lib/api/bookings';
import {
  createDepositFormSchema,
  type DepositFormInput,
  type DepositFormOutput,
} from './deposit-form-schema';
import { DepositBreakdown } from './DepositBreakdown';
import { RoomPhotosLink } from './RoomPhotosLink';

interface DeductionFieldsProps {
  control: Control<DepositFormInput, unknown, DepositFormOutput>;
  index: number;
  onRemove: () => void;
}

function DeductionFields({ control, index, onRemove }: DeductionFieldsProps): ReactElement {
  const title = `Deduction ${index + 1}`;
  return (
    <Card role="group" aria-label={title}>
      <View className="-my-1 flex-row items-center justify-between">
        <AppText className="px-1 font-bold">{title}</AppText>
        <IconButton
          icon="trash-outline"
          label={`Remove deduction ${index + 1}`}
          size="small"
          onPress={onRemove}
        />
      </View>
      <FormField
        control={control}
        name={`deductions.${index}.description`}
        label="What it is for"
        placeholder="Broken desk lamp"
      />
      <FormField
        control={control}
        name={`deductions.${index}.amountCents`}
        label="Amount in USD"
        kind="amount"
      />
    </Card>
  );
}

export function ReturnDepositForm({ booking }: { booking: Booking }): ReactElement {
  const { id, depositCents } = booking;
  const tenantName = getCounterpartName(booking);
  const [deductions, setDeductions] = useState<Deduction[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, submit } = useSchemaForm({
    schema: createDepositFormSchema(depositCents),
    defaultValues: { deductions: [] },
    onSubmit: (values) => {
      setDeductions(values.deductions);
      setIsConfirming(true);
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'deductions' });
  const returnCents = depositCents - sumAmounts(deductions);

  async function returnDeposit(): Promise<void> {
    await sendBookingCommand('POST /bookings/:id/deposit/return', { id }, { deductions });
    returnToBooking(id);
  }

  return (
    <ScrollBody
      footer={
        <Button
          label={fields.length === 0 ? 'Return it in full' : 'Review the return'}
          onPress={submit}
        />
      }
    >
      <Card variant="raised">
        <View className="gap-1">
          <AppText variant="label" color="muted">
            Deposit paid by {tenantName}
          </AppText>
          <AppText variant="display" isTabular>
            {formatMoney(depositCents)}
          </AppText>
        </View>
        <Deadline booking={booking} label="It all goes back automatically on" />
      </Card>
      <RoomPhotosLink bookingId={id} />
      <Section
        title="Deductions"
        description={`List any damage beyond normal wear. ${tenantName} can accept the list or ask support to review it.`}
      >
        {fields.map((field, index) => (
          <DeductionFields
            key={field.id}
            control={form.control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < bookingLimits.deductionCount && (
          <Button
            label="Add a deduction"
            icon="add"
            variant="outline"
            size="small"
            onPress={() => append({ description: '', amountCents: '' })}
          />
        )}
      </Section>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Return ${formatMoney(returnCents)} to ${tenantName}?`}
        message="It comes out of this stay’s held payouts first, and the rest is charged to you. You can’t add deductions later."
        confirmLabel={`Return ${formatMoney(returnCents)}`}
        onConfirm={returnDeposit}
      >
        {deductions.length > 0 && (
          <DepositBreakdown
            depositCents={depositCents}
            deductions={deductions}
            totalLabel={`Back to ${getCounterpartName(booking)}`}
            returnCents={returnCents}
          />
        )}
      </ConfirmSheet>
      <DiscardGuard isDirty={fields.length > 0 && !isConfirming} />
    </ScrollBody>
  );
}
