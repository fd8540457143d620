import type { Match } from '@semestay/contract/discovery';
import { coreRefusals } from '@semestay/contract/schemaless';
import { useEffect, useState, type ReactElement } from 'react';
import { MatchMoment } from '@/components/people/MatchMoment';
import { showToast, useIsTopLayer } from '@/components/ui';
import { isRefusal, type ApiError } from '@/lib/api/errors';
import { peopleKeys } from '@/lib/api/people';
import { queryClient } from '@/lib/api/query-client';
import { savedKeys } from '@/lib/api/saved';
import { cacheLikeStatus } from '@/lib/api/swipes';
import { teamKeys } from '@/lib/api/teams';
import { playSuccessHaptic } from '@/lib/haptics';
import { subscribeToOutboxResults, type OutboxItem } from '@/store/outbox';
import { getSwipeTargetId, isLikeItem } from '@/store/swipes';

function reportRefusal(item: OutboxItem, error: ApiError): void {
  // A refused pass changes nothing for the user: the card is gone either way.
  if (item.kind === 'swipe' && item.swipe.direction === 'pass') return;
  const isGone = isRefusal(error, coreRefusals.notFound);
  showToast(isGone ? 'That one is no longer on Semestay.' : error.message, 'caution');
}

/** Acts on the server's answer to each queued swipe, whichever screen is open by then. */
export function SwipeResultsHost(): ReactElement | null {
  const [match, setMatch] = useState<Match>();
  // iOS cannot present a modal from under a sheet.
  const isTopLayer = useIsTopLayer();

  useEffect(
    () =>
      subscribeToOutboxResults((result) => {
        const targetId = getSwipeTargetId(result.item);
        if (!targetId) return;
        if (result.status === 'refused') return reportRefusal(result.item, result.error);

        cacheLikeStatus(targetId, isLikeItem(result.item));
        void queryClient.invalidateQueries({ queryKey: savedKeys.all });
        if (result.swipe?.match) {
          playSuccessHaptic();
          setMatch(result.swipe.match);
          void queryClient.invalidateQueries({ queryKey: peopleKeys.profiles });
          void queryClient.invalidateQueries({ queryKey: teamKeys.all });
        }
      }),
    [],
  );

  if (!match || !isTopLayer) return null;
  return <MatchMoment match={match} onClose={() => setMatch(undefined)} />;
}
