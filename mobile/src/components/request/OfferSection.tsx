import type { BookingTerms } from '@semestay/contract/bookings';
import { formatAmountInput } from '@semestay/contract/core';
import type { Listing } from '@semestay/contract/listings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { typedAmountsSchema } from '@/components/proposal/change-form-schema';
import { Card, SwitchRow } from '@/components/ui';
import { FormField } from '@/components/ui/FormField';

type Amounts = Pick<BookingTerms, 'rentCents' | 'depositCents'>;

interface OfferForm {
  isOffering: boolean;
  setIsOffering: (isOffering: boolean) => void;
  control: Control<z.input<typeof typedAmountsSchema>, unknown, Amounts>;
  /** The offer's amounts, or the listing's without one. Undefined while the offer is invalid. */
  amounts: Amounts | undefined;
}

export function useOfferForm({ priceCents, depositCents }: Listing): OfferForm {
  const [isOffering, setIsOffering] = useState(false);
  const { control } = useForm({
    resolver: zodResolver(typedAmountsSchema),
    mode: 'onChange',
    defaultValues: {
      rentCents: formatAmountInput(priceCents),
      depositCents: formatAmountInput(depositCents),
    },
  });
  const offer = typedAmountsSchema.safeParse(useWatch({ control })).data;
  return {
    isOffering,
    setIsOffering,
    control,
    amounts: isOffering ? offer : { rentCents: priceCents, depositCents },
  };
}

export function OfferSection({
  isOffering,
  setIsOffering,
  control,
  providerName,
}: OfferForm & { providerName: string }): ReactElement {
  return (
    <Card className={isOffering ? 'pt-1' : 'py-1'}>
      <SwitchRow
        label="Make an offer"
        description={`Name your price. ${providerName} can accept, decline or counter.`}
        value={isOffering}
        onChange={setIsOffering}
      />
      {isOffering && (
        <>
          <FormField
            control={control}
            name="rentCents"
            label="Monthly rent, in USD"
            kind="amount"
          />
          <FormField control={control} name="depositCents" label="Deposit, in USD" kind="amount" />
        </>
      )}
    </Card>
  );
}
