import type { BookingGroup, BookingScope, BookingSummary } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { QueryState, SegmentedTabs } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import {
  refreshBookingQueries,
  useBooking,
  useBookingCounts,
  useBookings,
} from '@/lib/api/bookings';

interface BookingTab {
  value: BookingGroup;
  label: string;
  empty: ReactElement;
}

export type BookingTabs = [BookingTab, ...BookingTab[]];

interface BookingGroupListProps {
  scope: BookingScope;
  tabs: BookingTabs;
  /** `pin` keeps the booking and its tab in view, whatever its group, until another tab is pressed. */
  renderBooking: (booking: BookingSummary, pin: () => void) => ReactElement;
  header?: ReactElement;
}

interface PinnedBooking {
  booking: BookingSummary;
  index: number;
}

function insertPinned(listed: BookingSummary[], pins: PinnedBooking[]): BookingSummary[] {
  const bookings = [...listed];
  for (const { booking, index } of [...pins].sort((first, second) => first.index - second.index)) {
    if (!bookings.some(({ id }) => id === booking.id)) bookings.splice(index, 0, booking);
  }
  return bookings;
}

interface GroupItemProps {
  booking: BookingSummary;
  /** A pinned booking that has left the list follows its own query. */
  isListed: boolean;
  children: (booking: BookingSummary) => ReactElement;
}

function GroupItem({ booking, isListed, children }: GroupItemProps): ReactElement {
  const { data: detail } = useBooking(booking.id, { enabled: !isListed });
  return children(isListed ? booking : (detail ?? booking));
}

function GroupItems({
  scope,
  tab,
  renderBooking,
  header,
  onPin,
}: Omit<BookingGroupListProps, 'tabs'> & { tab: BookingTab; onPin: () => void }): ReactElement {
  const query = useBookings({ ...scope, group: tab.value });
  const [pins, setPins] = useState<PinnedBooking[]>([]);
  const listed = query.data ?? [];

  function pinBooking(pin: PinnedBooking): void {
    setPins([...pins, pin]);
    onPin();
  }

  return (
    <PagedList
      query={query.data ? { ...query, data: insertPinned(listed, pins) } : query}
      onRefresh={refreshBookingQueries}
      header={header}
      getKey={(booking) => booking.id}
      renderItem={(booking, index) => (
        <GroupItem booking={booking} isListed={listed.includes(booking)}>
          {(current) => renderBooking(current, () => pinBooking({ booking, index }))}
        </GroupItem>
      )}
      empty={tab.empty}
    />
  );
}

/** Bookings under tabs with counts. Until a tab is pressed, it shows the first that has any. */
export function BookingGroupList({ tabs, ...listProps }: BookingGroupListProps): ReactElement {
  const countsQuery = useBookingCounts(listProps.scope);
  const [selectedGroup, setSelectedGroup] = useState<BookingGroup>();

  return (
    <QueryState query={countsQuery}>
      {(counts) => {
        const defaultTab = tabs.find(({ value }) => counts[value] > 0) ?? tabs[0];
        const tab = tabs.find(({ value }) => value === selectedGroup) ?? defaultTab;
        return (
          <>
            <SegmentedTabs
              tabs={tabs.map(({ value, label }) => ({ value, label, count: counts[value] }))}
              value={tab.value}
              onChange={setSelectedGroup}
            />
            <GroupItems
              key={tab.value}
              tab={tab}
              onPin={() => setSelectedGroup(tab.value)}
              {...listProps}
            />
          </>
        );
      }}
    </QueryState>
  );
}
