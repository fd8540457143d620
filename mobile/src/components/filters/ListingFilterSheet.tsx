import { MAX_SEARCH_WORDS_LENGTH, type DeckCount } from '@semestay/contract/discovery';
import { listingLimits, roomTypeLabels, roomTypeSchema } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { formatPlaceCount } from '@/components/discovery/deck-count-wording';
import { Field, RadioGroup, Stepper, type SheetControlProps } from '@/components/ui';
import { refreshListingDeck, useDeckCount } from '@/lib/api/deck';
import { setListingFilters, useListingFilters, type DeckFilters } from '@/store/deck-filters';
import { FilterSheet } from './FilterSheet';
import { MustHaveChips } from './MustHaveChips';
import { PlaceFilterField, RadiusFilterField } from './PlaceFilterFields';
import { SameGenderSwitch } from './SameGenderSwitch';
import { SaveSearchButton } from './SaveSearchButton';
import { DatesFilterField, getStayDatesError, VerifiedOnlySwitch } from './SharedFilterFields';
import { useAmountDraft, useFilterDraft } from './useFilterDraft';

const roomTypeOptions = [
  { value: undefined, label: 'Any' },
  ...roomTypeSchema.options.map((value) => ({ value, label: roomTypeLabels[value] })),
];

function getApplyLabel(deckCount: DeckCount | undefined): string {
  return `Show ${deckCount ? formatPlaceCount(deckCount) : 'places'}`;
}

export function ListingFilterSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const appliedFilters = useListingFilters();
  const [draft, setDraft] = useFilterDraft(appliedFilters, isOpen);
  const maxPrice = useAmountDraft(appliedFilters.maxPrice, isOpen);
  const filters = { ...draft, maxPrice: maxPrice.cents, q: draft.q?.trim() || undefined };
  const datesError = getStayDatesError(draft);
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
      <PlaceFilterField value={draft} onChange={updateDraft} />
      <RadiusFilterField value={draft} onChange={updateDraft} />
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
      <Field
        label="Words in the listing"
        icon="search"
        placeholder="Balcony, garden"
        autoCapitalize="none"
        maxLength={MAX_SEARCH_WORDS_LENGTH}
        value={draft.q ?? ''}
        onChangeText={(q) => updateDraft({ q })}
      />
      <MustHaveChips value={draft} onChange={updateDraft} />
      <Stepper
        icon="people"
        label="Open spots"
        description="At least this many"
        min={1}
        max={listingLimits.spotCount}
        value={draft.minSpots ?? 1}
        onChange={(spotCount) => updateDraft({ minSpots: spotCount > 1 ? spotCount : undefined })}
      />
      <VerifiedOnlySwitch
        value={draft.verifiedOnly}
        onChange={(verifiedOnly) => updateDraft({ verifiedOnly })}
      />
      <SameGenderSwitch
        deck="places"
        value={draft.sameGender}
        onChange={(sameGender) => updateDraft({ sameGender })}
      />
      {isValid && <SaveSearchButton filters={filters} />}
    </FilterSheet>
  );
}
