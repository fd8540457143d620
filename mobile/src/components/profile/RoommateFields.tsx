import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CityField } from '@/components/places/CityField';
import { AppText, Button, Card, DateRangeField, SwitchRow, type DateRange } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useToday } from '@/lib/api/server-info';
import type { ProfileFormControl } from './profile-form';

interface RoommateFieldsProps {
  control: ProfileFormControl;
}

function RoommateCityField({ control }: RoommateFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'roommateCity' });
  return (
    <View>
      <CityField
        placeholder="Anywhere"
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value ? (
        <Button
          label="Clear city"
          variant="ghost"
          size="small"
          className="-mb-3 self-start px-1"
          onPress={() => field.onChange(null)}
        />
      ) : null}
    </View>
  );
}

function RoommateDatesField({ control }: RoommateFieldsProps): ReactElement {
  const { field: fromField } = useController({ control, name: 'roommateFrom' });
  const { field: toField, fieldState } = useController({ control, name: 'roommateTo' });
  const today = useToday();

  function setDates(range: DateRange | null): void {
    fromField.onChange(range && range.startDate);
    toField.onChange(range && range.endDate);
  }

  return (
    <DateRangeField
      label="Dates"
      placeholder="Any dates"
      minDate={today}
      value={
        fromField.value && toField.value
          ? { startDate: fromField.value, endDate: toField.value }
          : null
      }
      error={fieldState.error?.message}
      onChange={setDates}
      onClear={() => setDates(null)}
    />
  );
}

export function RoommateFields({ control }: RoommateFieldsProps): ReactElement {
  const { field: switchField } = useController({ control, name: 'lookingForRoommates' });
  // An invalid budget stays in view with the switch off, or the form would fail with no message.
  const hasBudgetError = useController({ control, name: 'roommateBudget' }).fieldState.invalid;

  return (
    <Card className="py-1">
      <SwitchRow
        icon="people-outline"
        label="Looking for roommates"
        description="Show my card in People"
        value={switchField.value}
        onChange={switchField.onChange}
      />
      {(switchField.value || hasBudgetError) && (
        <View className="gap-4 border-t border-hairline pb-3 pt-4">
          <AppText variant="label" color="muted" className="px-1 font-regular">
            These are optional. People can find you even if you leave them empty.
          </AppText>
          <RoommateCityField control={control} />
          <RoommateDatesField control={control} />
          <FormField
            control={control}
            name="roommateBudget"
            kind="amount"
            label="Budget a month (USD)"
            placeholder="Any"
          />
        </View>
      )}
    </Card>
  );
}
