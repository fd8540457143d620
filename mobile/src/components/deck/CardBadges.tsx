import type { UserBadges as Badges } from '@semestay/contract/core';
import { memo, type ReactElement } from 'react';
import { UserBadges } from '@/components/profile/UserBadges';
import { useIsLargeText } from '@/theme/useFontScale';
import { useIsCompactCard } from './useIsCompactCard';

/** Takes each badge as a prop, so that it skips a recycled card that has the same ones. */
export const CardBadges = memo(function CardBadges({
  idVerified,
  confirmedSchool,
  contactConfirmed,
  variant,
}: Badges & { variant: 'onPhoto' | 'regular' }): ReactElement {
  const isCompact = useIsCompactCard();
  const hasSingleBadge = useIsLargeText() && isCompact;
  const isVerified = idVerified || confirmedSchool !== null;
  return (
    <UserBadges
      badges={{
        idVerified,
        confirmedSchool: hasSingleBadge && idVerified ? null : confirmedSchool,
        // Every account has a confirmed contact, so that badge gives way to the rarer ones.
        contactConfirmed: contactConfirmed && !isVerified,
      }}
      variant={variant}
      className="z-10 mx-4 mt-4 shrink overflow-hidden"
    />
  );
});
