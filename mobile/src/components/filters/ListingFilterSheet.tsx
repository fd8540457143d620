import { meetsMinimumStay } from '@semestay/contract/bookings';
import type { DeckCount } from '@semestay/contract/discovery';
import { listingLimits, roomTypeLabels, roomTypeSchema } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { formatDeckCount } from '@/components/discovery/listing-wording';
import {
  Chip,
  ChipRow,
  Field,
  FieldLayout,
  RadioGroup,
  Stepper,
  type SheetControlProps,
} from '@/components/ui';
import { refreshListingDeck, useDeckCount } from '@/lib/api/deck';
import { setListingFilters, useListingFilters, type DeckFilters } from '@/store/deck-filters';
import { featureFilters } from './filter-wording';
import { FilterSheet } from './FilterSheet';
import { OriginField } from './OriginField';
import { toCityFilters } from './place-filters';
import { SaveSearchButton } from './SaveSearchButton';
import { CityFilterField, DatesFilterField, VerifiedOnlySwitch } from './SharedFilterFields';
import { useAmountDraft, useFilterDraft } from './useFilterDraft';

const roomTypeOptions = [
  { value: undefined, label: 'Any' },
  ...roomTypeSchema.options.map((value) => ({ value, label: roomTypeLabels[value] })),
];

function getApplyLabel(deckCount: DeckCount | undefined): string {
  if (!deckCount) return 'Show places';
  return `Show ${formatDeckCount(deckCount)} ${deckCount.count === 1 ? 'place' : 'places'}`;
}

function getDatesError({ from, to }: DeckFilters): string | undefined {
  return from && to && !meetsMinimumStay(from, to) ? 'The shortest stay is one month.' : undefined;
}

export function ListingFilterSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const appliedFilters = useListingFilters();
  const [draft, setDraft] = useFilterDraft(appliedFilters, isOpen);
  const maxPrice = useAmountDraft(appliedFilters.maxPrice, isOpen);
  const filters = { ...draft, maxPrice: maxPrice.cents };
  const datesError = getDatesError(draft);
  const isValid = !datesError && !maxPrice.fieldProps.error;
  const deckCount = useDeckCount(filters, isOpen && isValid);

  const updateDraft = (changes: DeckFilters): void => setDraft({ ...draft, ...changes });

  function applyDraft(): void {
    setListingFilters(filters);
    // With unchanged filters, the count may include listings that the loaded deck lacks.
    void refreshListingDeck();
  }

  function resetDraft(): void {
    setDraft({});
    maxPrice.clearText();
  }

  return (
    <FilterSheet
      isOpen={isOpen}
      onClose={onClose}
      applyLabel={getApplyLabel(isValid && !deckCount.isPaused ? deckCount.data : undefined)}
      isValid={isValid}
      onApply={applyDraft}
      onReset={resetDraft}
    >
      <CityFilterField value={draft.city} onChange={(city) => updateDraft(toCityFilters(city))} />
      <OriginField filters={draft} onChange={updateDraft} />
      <DatesFilterField value={draft} onChange={updateDraft} error={datesError} />
      <Field
        label="Maximum price a month"
        kind="amount"
        placeholder="Any"
        {...maxPrice.fieldProps}
      />
      <RadioGroup
        label="Room type"
        variant="chips"
        options={roomTypeOptions}
        value={draft.roomType}
        onChange={(roomType) => updateDraft({ roomType })}
      />
      <FieldLayout label="Must have">
        <ChipRow>
          {featureFilters.map(({ name, ...chip }) => (
            <Chip
              key={name}
              isSelected={draft[name] ?? false}
              onPress={() => updateDraft({ [name]: draft[name] ? undefined : true })}
              {...chip}
            />
          ))}
        </ChipRow>
      </FieldLayout>
      <Stepper
        icon="people"
        label="Open spots"
        description="At least"
        min={1}
        max={listingLimits.spotCount}
        value={draft.minSpots ?? 1}
        onChange={(spotCount) => updateDraft({ minSpots: spotCount > 1 ? spotCount : undefined })}
      />
      <VerifiedOnlySwitch
        value={draft.verifiedOnly}
        onChange={(verifiedOnly) => updateDraft({ verifiedOnly })}
      />
      {isValid && <SaveSearchButton filters={filters} />}
    </FilterSheet>
  );
}
