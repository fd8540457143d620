import type { ListingFilters } from '@semestay/contract/discovery';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CityField } from '@/components/places/CityField';
import { DateRangeField, IconButton, SwitchRow } from '@/components/ui';
import { useToday } from '@/lib/api/server-info';

interface FilterFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface ClearableFieldProps {
  clearLabel: string;
  hasValue: boolean;
  onClear: () => void;
  children: ReactNode;
}

export function ClearableField({
  clearLabel,
  hasValue,
  onClear,
  children,
}: ClearableFieldProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">{children}</View>
      {hasValue && (
        <IconButton
          icon="close"
          label={clearLabel}
          size="small"
          className="mb-1.5"
          onPress={onClear}
        />
      )}
    </View>
  );
}

export function CityFilterField({
  value,
  onChange,
}: FilterFieldProps<string | undefined>): ReactElement {
  return (
    <ClearableField
      clearLabel="Search every city"
      hasValue={Boolean(value)}
      onClear={() => onChange(undefined)}
    >
      <CityField placeholder="Anywhere" value={value} onChange={onChange} />
    </ClearableField>
  );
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
