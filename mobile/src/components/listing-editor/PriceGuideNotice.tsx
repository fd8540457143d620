import { formatMoney } from '@semestay/contract/core';
import { priceGuideQuerySchema, roomTypeLabels } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { usePriceGuide } from '@/lib/api/listings';
import type { ListingForm } from './listing-form';

/** Renders nothing until the server has found enough similar listings. */
export function PriceGuideNotice({ form }: { form: ListingForm }): ReactElement | null {
  const { devicePosition, ...values } = form.getValues();
  const query = priceGuideQuerySchema.safeParse({ ...values, ...devicePosition }).data;
  const prices = usePriceGuide(query).data?.prices;
  if (!query || !prices) return null;

  const [low, median, high] = [prices.lowCents, prices.medianCents, prices.highCents].map((cents) =>
    formatMoney(cents),
  );
  const roomTypeLabel = roomTypeLabels[query.roomType].toLowerCase();
  return (
    <Notice
      icon="pricetags"
      title={`Similar places ask about ${median}`}
      message={`Typically ${low === high ? low : `${low} to ${high}`} a month, based on ${prices.count} ${roomTypeLabel}s nearby.`}
    />
  );
}
