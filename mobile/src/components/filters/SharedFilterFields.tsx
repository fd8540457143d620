import { meetsMinimumStay } from '@semestay/contract/bookings';
import type { ListingFilters } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { DateRangeField, SwitchRow } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';

export interface FilterFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function getStayDatesError({ from, to }: ListingFilters): string | undefined {
  return from && to && !meetsMinimumStay(from, to) ? 'The shortest stay is one month.' : undefined;
}

export function DatesFilterField({
  value: { from, to },
  onChange,
  error,
}: FilterFieldProps<Pick<ListingFilters, 'from' | 'to'>> & { error?: string }): ReactElement {
  const today = useToday();
  return (
    <DateRangeField
      label="Dates"
      placeholder="Any dates"
      minDate={today}
      value={from && to ? { startDate: from, endDate: to } : null}
      onChange={({ startDate, endDate }) => onChange({ from: startDate, to: endDate })}
      onClear={() => onChange({ from: undefined, to: undefined })}
      error={error}
    />
  );
}

export function VerifiedOnlySwitch({
  value,
  onChange,
}: FilterFieldProps<boolean | undefined>): ReactElement {
  return (
    <SwitchRow
      icon="shield-checkmark"
      tone="good"
      label="Verified only"
      description="ID verified, or school email confirmed"
      value={value ?? false}
      onChange={(isOn) => onChange(isOn || undefined)}
    />
  );
}
