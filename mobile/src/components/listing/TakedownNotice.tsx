import { listingRefusals } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';

export function TakedownNotice(): ReactElement {
  const contact = useServerInfo().data?.supportEmail ?? 'support';
  const message = `${listingRefusals.listingTakenDown.message} Write to ${contact} if that is a mistake.`;
  return <Notice tone="caution" message={message} />;
}
