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

interface BookingStatusBadgeProps {
  status: BookingStatus;
  className?: string;
}

export function BookingStatusBadge({ status, className }: BookingStatusBadgeProps): ReactElement {
  const { label, tone } = status;
  return <Badge label={label} tone={tone} icon={iconsByTone[tone]} className={className} />;
}
