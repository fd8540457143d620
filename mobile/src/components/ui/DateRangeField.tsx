import { formatDateRange } from '@semestay/contract/schemaless';
import { useState, type ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { describeDateSelection, emptyRange, type DateBounds, type DateRange } from './date-range';
import { DateRangeCalendar } from './DateRangeCalendar';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateRangeFieldProps extends DateBounds {
  label: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Adds "Clear dates" to the sheet. */
  onClear?: () => void;
  placeholder?: string;
  hint?: string;
  error?: string;
}

/** A picker field with its calendar sheet. */
export function DateRangeField({
  value,
  onChange,
  onClear,
  minDate,
  maxDate,
  placeholder = 'Choose dates',
  ...fieldProps
}: DateRangeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(emptyRange);
  const { startDate, endDate } = draft;

  function openSheet(): void {
    setDraft(value ?? emptyRange);
    setIsOpen(true);
  }

  function applyDraft(): void {
    if (startDate && endDate) onChange({ startDate, endDate });
    setIsOpen(false);
  }

  function clearDates(): void {
    onClear?.();
    setIsOpen(false);
  }

  const footer = (
    <>
      <AppText aria-live="polite" variant="label" className="pb-1 text-center">
        {describeDateSelection(draft)}
      </AppText>
      <Button label="Use these dates" isDisabled={!startDate || !endDate} onPress={applyDraft} />
      {onClear && value && (
        <Button label="Clear dates" variant="ghost" size="small" onPress={clearDates} />
      )}
    </>
  );

  return (
    <>
      <PickerField
        icon="calendar-outline"
        value={value && formatDateRange(value.startDate, value.endDate)}
        placeholder={placeholder}
        onPress={openSheet}
        {...fieldProps}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        footer={footer}
      >
        <DateRangeCalendar value={draft} onChange={setDraft} minDate={minDate} maxDate={maxDate} />
      </Sheet>
    </>
  );
}
