import { appendPerSpot } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ListGroup, SwitchRow } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';
import type { ListingForm } from './listing-form';

export function UtilitiesFields({ form }: { form: ListingForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'utilitiesIncluded' });
  const spotsTotal = useWatch({ control: form.control, name: 'spotsTotal' });

  function changeIncluded(isIncluded: boolean): void {
    field.onChange(isIncluded);
    // The estimate is hidden then, so nobody could correct an invalid one.
    if (isIncluded) form.setValue('utilitiesCents', '');
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          label="Utilities included"
          icon="flash-outline"
          value={field.value}
          onChange={changeIncluded}
        />
      </ListGroup>
      {!field.value && (
        <FormField
          control={form.control}
          name="utilitiesCents"
          kind="amount"
          label="Estimated utilities (USD)"
          placeholder="Optional"
          hint={`${appendPerSpot('A month', { spotsTotal })}. Semestay shows it and never charges it.`}
        />
      )}
    </>
  );
}
