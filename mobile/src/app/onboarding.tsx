import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PendingListingBanner } from '@/components/listing-share/PendingListingBanner';
import { onboardingCards } from '@/components/onboarding/onboarding-cards';
import { OnboardingPager } from '@/components/onboarding/OnboardingPager';
import { PageDots } from '@/components/onboarding/PageDots';
import { Button, Logo, Screen, ScrollBody } from '@/components/ui';
import { finishOnboarding } from '@/store/session';

const LAST_PAGE_INDEX = onboardingCards.length - 1;

export default function OnboardingScreen(): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === LAST_PAGE_INDEX;

  const header = (
    <View className="min-h-16 flex-row items-center justify-between pl-4 pr-1">
      <Logo />
      {/* Skip stops at the last card, because everyone must see the escrow rule. */}
      {!isLastPage && (
        <Button
          label="Skip"
          variant="ghost"
          tone="neutral"
          size="small"
          onPress={() => setPageIndex(LAST_PAGE_INDEX)}
        />
      )}
    </View>
  );
  const footer = (
    <>
      <PageDots pageIndex={pageIndex} pageCount={onboardingCards.length} />
      <View className="flex-row gap-2">
        {pageIndex > 0 && (
          <Button
            label="Back"
            variant="soft"
            tone="neutral"
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <Button
          label={isLastPage ? 'Finish' : 'Next'}
          className="flex-1"
          onPress={isLastPage ? finishOnboarding : () => setPageIndex(pageIndex + 1)}
        />
      </View>
    </>
  );

  return (
    <Screen title="Welcome" header={header}>
      <PendingListingBanner />
      <ScrollBody footer={footer} className="px-0 pt-1">
        <OnboardingPager pageIndex={pageIndex} onChange={setPageIndex} />
      </ScrollBody>
    </Screen>
  );
}
