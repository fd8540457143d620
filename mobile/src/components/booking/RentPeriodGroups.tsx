import { listScheduledRent, type Booking, type RentPeriod } from '@semestay/contract/bookings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Divider } from '@/components/ui';
import { OwedRentRow } from './OwedRentRow';
import { RentScheduleRows } from './RentScheduleRows';

const groups = [
  { name: 'overdue', label: 'Overdue', tone: 'bad', icon: 'alert-circle' },
  { name: 'paid', label: 'Paid', tone: 'good', icon: 'checkmark-circle' },
  { name: 'waived', label: 'Waived', tone: 'note', icon: 'gift' },
  { name: 'pending', label: 'Being paid', tone: 'note', icon: 'hourglass' },
  { name: 'due', label: 'Due now', tone: 'caution', icon: 'time' },
  { name: 'upcoming', label: 'Upcoming', tone: 'neutral', icon: 'calendar' },
] as const;

function getGroupName(
  { amountDue, pendingPeriodIndex, today }: Booking,
  period: RentPeriod,
): (typeof groups)[number]['name'] {
  if (period.status !== 'due') return period.status;
  if (period.periodIndex === pendingPeriodIndex) return 'pending';
  if (period.periodIndex === 0) return amountDue ? 'due' : 'upcoming';
  if (period.dueDate > today) return 'upcoming';
  return period.dueDate < today ? 'overdue' : 'due';
}

export function RentPeriodGroups({ booking }: { booking: Booking }): ReactNode {
  const schedule = listScheduledRent(booking);
  return groups.map(({ name, ...badge }) => {
    const periods = schedule.filter((period) => getGroupName(booking, period) === name);
    if (periods.length === 0) return null;
    return (
      <View key={name} role="group" aria-label={badge.label} className="gap-3">
        <Badge {...badge} />
        {name === 'overdue' ? (
          periods.map((period) => (
            <OwedRentRow key={period.dueDate} rent={period} today={booking.today} />
          ))
        ) : (
          <RentScheduleRows schedule={periods} />
        )}
        {name === 'overdue' && !booking.amountDue && (
          <AppText variant="caption" color="muted">
            It isn’t charged while support is reviewing this booking.
          </AppText>
        )}
        <Divider />
      </View>
    );
  });
}
