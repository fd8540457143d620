import type { ListingStats } from '@semestay/contract/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';

const statLabels: [name: keyof ListingStats, label: string][] = [
  ['viewerCount', 'Opened'],
  ['linkVisitCount', 'Link visits'],
  ['saveCount', 'Saves'],
  ['chatCount', 'Chats'],
  ['requestCount', 'Requests'],
];

export function ListingStatsRow({ stats }: { stats: ListingStats }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 rounded-control bg-raised px-2 py-2.5">
      {statLabels.map(([name, label]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${label}: ${stats[name]}`}
          className="grow items-center"
        >
          <AppText isTabular className="font-bold">
            {stats[name].toLocaleString('en-US')}
          </AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
