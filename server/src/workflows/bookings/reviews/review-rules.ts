import {
  addCalendarDays,
  getStartOfDateInZone,
  type RefusalDefinition,
} from '@semestay/contract/core';
import { REVIEW_WINDOW_DAYS, reviewRefusals } from '@semestay/contract/reviews';
import type { ReviewedStayRow } from '../../../queries/reviews';

interface ReviewWindow {
  opensAt: Date;
  closesAt: Date;
}

/** The window opens after the stay's last day, in the listing's zone. */
export function getReviewWindow({ endDate, timeZone }: ReviewedStayRow): ReviewWindow {
  const openingDate = addCalendarDays(endDate, 1);
  return {
    opensAt: getStartOfDateInZone(openingDate, timeZone),
    closesAt: getStartOfDateInZone(addCalendarDays(openingDate, REVIEW_WINDOW_DAYS), timeZone),
  };
}

/** Why this party cannot review `stay` at `now`; null when they can. */
export function getReviewRefusal(
  stay: ReviewedStayRow,
  { opensAt, closesAt }: ReviewWindow,
  now: Date,
): RefusalDefinition | null {
  if (!stay.hasStayEnded || now < opensAt) return reviewRefusals.stayNotEnded;
  if (stay.reviews.some((review) => review.authorRole === stay.role)) {
    return reviewRefusals.alreadyWritten;
  }
  return now < closesAt ? null : reviewRefusals.windowClosed;
}
