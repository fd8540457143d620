import type { BookingStatus } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { Badge, type IconName } from '@/components/ui';

const iconsByTone: Record<BookingStatus['tone'], IconName> = {
  neutral: 'archive',
  note: 'hourglass',
  good: 'shield-checkmark',
  caution: 'time',
  bad: 'alert-circle',
};

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  return <Badge label={status.label} tone={status.tone} icon={iconsByTone[status.tone]} />;
}
