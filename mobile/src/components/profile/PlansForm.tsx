import type { User } from '@semestay/contract/accounts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { PlaceFilterField } from '@/components/filters/PlaceFilterFields';
import { DatesFilterField, getStayDatesError } from '@/components/filters/SharedFilterFields';
import { emptyListingForm } from '@/components/listing-editor/listing-form';
import { Button, RadioGroup, ScrollBody } from '@/components/ui';
import { setListingFilters, setPeopleFilters, type DeckFilters } from '@/store/deck-filters';
import { saveListingDraft } from '@/store/listing-draft';
import { finishProfileSetup, useSessionStore } from '@/store/session';

const intentOptions = [
  { value: 'looking', label: 'Looking for a place', icon: 'search' },
  { value: 'offering', label: 'Offering a place', icon: 'home-outline' },
] as const;

/** The editor opens after setup, unless the user came by a link. */
function startListingDraft({ city = '', from, to }: DeckFilters): void {
  const dates = from && to ? { startDate: from, endDate: to } : null;
  saveListingDraft({
    clientId: randomUUID(),
    stepName: 'place',
    values: { ...emptyListingForm, city, dates },
  });
  useSessionStore.setState(({ pendingHref }) => ({ pendingHref: pendingHref ?? '/listing/new' }));
}

/** A screen body: the last step of Profile Setup. Its answers become the first search or listing. */
export function PlansForm({ user }: { user: User }): ReactElement {
  const [intent, setIntent] = useState<'looking' | 'offering'>('looking');
  const [plan, setPlan] = useState<DeckFilters>({
    city: user.roommateCity ?? undefined,
    from: user.roommateFrom ?? undefined,
    to: user.roommateTo ?? undefined,
  });
  const datesError = getStayDatesError(plan);

  const updatePlan = (changes: DeckFilters): void => setPlan({ ...plan, ...changes });

  function applyPlan(): void {
    if (intent === 'offering') startListingDraft(plan);
    setListingFilters(plan);
    setPeopleFilters(plan);
    finishProfileSetup();
  }

  const footer = (
    <>
      <Button label="Finish" isDisabled={datesError !== undefined} onPress={applyPlan} />
      <Button label="Skip for now" variant="ghost" size="small" onPress={finishProfileSetup} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <RadioGroup
        label="I am"
        hint={
          intent === 'looking'
            ? 'Your first cards will fit the place and dates below.'
            : 'We’ll start your listing with the place and dates below. Posting is free.'
        }
        options={intentOptions}
        value={intent}
        onChange={setIntent}
      />
      <PlaceFilterField value={plan} onChange={updatePlan} />
      <DatesFilterField value={plan} onChange={updatePlan} error={datesError} />
    </ScrollBody>
  );
}
