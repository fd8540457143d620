import { computeHousemateFit } from '@semestay/contract/discovery';
import type { HousemateQuizzes } from '../../queries/listing-cards';

export function getHousemateFit({
  viewerQuiz,
  providerQuiz,
  tenantQuizzes,
}: HousemateQuizzes): number | null {
  if (!viewerQuiz) return null;
  const quizzes = tenantQuizzes ?? [];
  return computeHousemateFit(viewerQuiz, providerQuiz ? [providerQuiz, ...quizzes] : quizzes);
}
