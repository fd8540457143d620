import { isUsCity } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, Chip, ChipRow, FieldRow } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import { useNeighborhoods } from '@/lib/api/places';
import type { ListingForm } from './listing-form';

function describeArea(city: string, knownNeighborhood: string | undefined, zip: string): string {
  if (knownNeighborhood) return `Distances will be given for the ${knownNeighborhood} area.`;
  if (zip) return 'Distances will be given for the ZIP code’s area.';
  const remedy = isUsCity(city)
    ? 'your location, a known neighborhood or a ZIP code'
    : 'your location or a known neighborhood';
  return `Without ${remedy}, your place shows no distance and comes after those that do.`;
}

export function AreaFields({ form }: { form: ListingForm }): ReactElement {
  const { control } = form;
  const [city, neighborhood, zip, devicePosition] = useWatch({
    control,
    name: ['city', 'neighborhood', 'zip', 'devicePosition'],
  });
  const typedName = neighborhood?.trim() ?? '';
  const { data: matches = [] } = useNeighborhoods(city, typedName);
  const known = matches.find(({ name }) => name.toLowerCase() === typedName.toLowerCase());
  const suggestions = typedName === '' || known ? [] : matches;

  return (
    <View className="gap-2">
      <FieldRow weights={[3, 2]}>
        <FormField
          control={control}
          name="neighborhood"
          label="Neighborhood"
          placeholder="Optional"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        {isUsCity(city) && (
          <FormField
            control={control}
            name="zip"
            label="ZIP code"
            placeholder="Optional"
            inputMode="numeric"
            autoComplete="postal-code"
          />
        )}
      </FieldRow>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ name, lat }) => (
            <Chip
              key={name + lat}
              label={name}
              icon="map-outline"
              onPress={() => form.setValue('neighborhood', name, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
      {city !== '' && !devicePosition && (
        <AppText variant="caption" color="muted" className="px-1">
          {describeArea(city, known?.name, zip?.trim() ?? '')}
        </AppText>
      )}
    </View>
  );
}
