import { peopleFiltersSchema } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { AppText, Field, FieldRow, type SheetControlProps } from '@/components/ui';
import { setPeopleFilters, usePeopleFilters, type PeopleDeckFilters } from '@/store/deck-filters';
import { FilterSheet } from './FilterSheet';
import { PlaceFilterField, RadiusFilterField } from './PlaceFilterFields';
import { SameGenderSwitch } from './SameGenderSwitch';
import { DatesFilterField, VerifiedOnlySwitch } from './SharedFilterFields';
import { useAmountDraft, useFilterDraft } from './useFilterDraft';

const budgetFieldProps = { kind: 'amount', placeholder: 'Any' } as const;

export function PeopleFilterSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const appliedFilters = usePeopleFilters();
  const [draft, setDraft] = useFilterDraft(appliedFilters, isOpen);
  const minBudget = useAmountDraft(appliedFilters.minBudget, isOpen);
  const maxBudget = useAmountDraft(appliedFilters.maxBudget, isOpen);
  const filters = { ...draft, minBudget: minBudget.cents, maxBudget: maxBudget.cents };
  const maxBudgetError =
    maxBudget.fieldProps.error ?? peopleFiltersSchema.safeParse(filters).error?.issues[0]?.message;

  const updateDraft = (changes: PeopleDeckFilters): void => setDraft({ ...draft, ...changes });

  function resetDraft(): void {
    setDraft({});
    minBudget.clearText();
    maxBudget.clearText();
  }

  return (
    <FilterSheet
      isOpen={isOpen}
      onClose={onClose}
      applyLabel="Show people"
      isValid={!minBudget.fieldProps.error && !maxBudgetError}
      onApply={() => setPeopleFilters(filters)}
      onReset={resetDraft}
    >
      <PlaceFilterField value={draft} onChange={updateDraft} />
      <RadiusFilterField value={draft} onChange={updateDraft} />
      <DatesFilterField value={draft} onChange={updateDraft} />
      <FieldRow>
        <Field label="Lowest budget" {...budgetFieldProps} {...minBudget.fieldProps} />
        <Field
          label="Highest budget"
          {...budgetFieldProps}
          {...maxBudget.fieldProps}
          error={maxBudgetError}
        />
      </FieldRow>
      <AppText variant="caption" color="muted" className="px-1">
        Budgets are per month. People who left their city, dates or budget empty still show.
      </AppText>
      <VerifiedOnlySwitch
        value={draft.verifiedOnly}
        onChange={(verifiedOnly) => updateDraft({ verifiedOnly })}
      />
      <SameGenderSwitch
        deck="people"
        value={draft.sameGender}
        onChange={(sameGender) => updateDraft({ sameGender })}
      />
    </FilterSheet>
  );
}
