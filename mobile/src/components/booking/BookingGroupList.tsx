import type { BookingGroup, BookingScope, BookingSummary } from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { PagedList, QueryState, SegmentedTabs } from '@/components/ui';
import { refreshBookingQueries, useBookingCounts, useBookings } from '@/lib/api/bookings';

interface BookingTab {
  value: BookingGroup;
  label: string;
  empty: ReactElement;
}

export type BookingTabs = [BookingTab, ...BookingTab[]];

interface BookingGroupListProps {
  scope: BookingScope;
  tabs: BookingTabs;
  renderBooking: (booking: BookingSummary) => ReactElement;
  header?: ReactElement;
}

function GroupItems({
  scope,
  tab,
  renderBooking,
  header,
}: Omit<BookingGroupListProps, 'tabs'> & { tab: BookingTab }): ReactElement {
  const query = useBookings({ ...scope, group: tab.value });
  return (
    <PagedList
      query={query}
      onRefresh={refreshBookingQueries}
      header={header}
      getKey={(booking) => booking.id}
      renderItem={renderBooking}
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
            <GroupItems key={tab.value} tab={tab} {...listProps} />
          </>
        );
      }}
    </QueryState>
  );
}
