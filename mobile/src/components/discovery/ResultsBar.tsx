import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, FontScaleLimit } from '@/components/ui';
import { useDeckFiltersStore } from '@/store/deck-filters';

const switchesByView = {
  deck: { otherView: 'list', label: 'List', icon: 'list' },
  list: { otherView: 'deck', label: 'Cards', icon: 'albums-outline' },
} as const;

/** Describes the results, and switches between the deck and the list. */
export function ResultsBar({ summary }: { summary: string }): ReactElement {
  const { otherView, ...button } = switchesByView[useDeckFiltersStore((state) => state.view)];
  return (
    <FontScaleLimit>
      <View className="-mb-2 flex-row items-center gap-2 pl-5 pr-2">
        <AppText aria-live="polite" variant="label" color="muted" className="flex-1 font-medium">
          {summary}
        </AppText>
        <Button
          {...button}
          variant="ghost"
          size="small"
          className="px-3"
          onPress={() => useDeckFiltersStore.setState({ view: otherView })}
        />
      </View>
    </FontScaleLimit>
  );
}
