import { MAX_RATING, type ReviewPage } from '@semestay/contract/reviews';
import type { ReactElement } from 'react';
import { Button, ErrorNotice, Section } from '@/components/ui';
import { useUserReviews } from '@/lib/api/reviews';
import { ReviewCard } from './ReviewCard';

function describeTotals({ reviewCount, averageRating }: ReviewPage): string {
  if (averageRating === null)
    return 'No reviews yet. Only people who finished a paid stay can write one.';
  const stays = reviewCount === 1 ? '1 paid stay' : `${reviewCount} paid stays`;
  return `${averageRating.toFixed(1)} out of ${MAX_RATING}, from ${stays}`;
}

/** A section with the published reviews about `userId`. */
export function ReviewList({
  userId,
  title = 'Reviews',
}: {
  userId: string;
  title?: string;
}): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useUserReviews(userId);
  const pages = data?.pages ?? [];

  return (
    <Section title={title} description={pages[0] && describeTotals(pages[0])}>
      {pages
        .flatMap((page) => page.items)
        .map((review) => (
          <ReviewCard key={review.id} review={review} />
        ))}
      <ErrorNotice error={error} onRetry={refetch} />
      {hasNextPage && (
        <Button
          label="Show more reviews"
          variant="outline"
          size="small"
          isLoading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </Section>
  );
}
