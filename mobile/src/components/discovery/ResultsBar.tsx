import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRadius } from '@/components/filters/filter-wording';
import { AppText, Button, FontScaleLimit } from '@/components/ui';
import { useDeckFiltersStore, useListingFilters } from '@/store/deck-filters';
import { useIsLargeText } from '@/theme/useFontScale';

const switchesByView = {
  deck: { otherView: 'list', label: 'List', icon: 'list' },
  list: { otherView: 'deck', label: 'Cards', icon: 'albums-outline' },
} as const;

/** Describes the results, and switches between the deck and the list. */
export function ResultsBar({ summary }: { summary: string | undefined }): ReactElement {
  const { otherView, ...button } = switchesByView[useDeckFiltersStore((state) => state.view)];
  const texts = [summary, describeRadius(useListingFilters())].filter(Boolean);
  const isLargeText = useIsLargeText();
  return (
    <FontScaleLimit>
      <View className="-mb-2 flex-row items-center gap-2 pl-5 pr-2">
        <AppText
          aria-live="polite"
          variant="label"
          color="muted"
          numberOfLines={1}
          className="flex-1 font-medium"
        >
          {isLargeText ? texts[0] : texts.join(' · ')}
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
