import { z } from 'zod';
import { quizTopics, type Quiz, type QuizTopicKey } from '../accounts';

const MAX_AGREEING_DIFFERENCE = 1;

const topicKeysSchema = z.array(z.enum(quizTopics.map((topic) => topic.key)));

export const quizComparisonSchema = z.object({
  /** From 0 to 100, or null when either quiz is incomplete. */
  compatibility: z.int().nullable(),
  agreesOn: topicKeysSchema,
  differsOn: topicKeysSchema,
});
export type QuizComparison = z.infer<typeof quizComparisonSchema>;

export function isQuizComplete(quiz: Quiz): quiz is number[] {
  return !quiz.includes(null);
}

/** The absolute difference on each topic, or no differences when either quiz is incomplete. */
function listDifferences(quizA: Quiz, quizB: Quiz): number[] {
  if (!isQuizComplete(quizA) || !isQuizComplete(quizB)) return [];
  return quizA.map((answer, index) => Math.abs(answer - Number(quizB[index])));
}

function scoreDifferences(differences: number[]): number | null {
  if (differences.length === 0) return null;
  const total = differences.reduce((sum, difference) => sum + difference, 0);
  return Math.round(100 - (25 * total) / differences.length);
}

/** From 0 to 100, or null when either quiz is incomplete. */
export function computeCompatibility(quizA: Quiz, quizB: Quiz): number | null {
  return scoreDifferences(listDifferences(quizA, quizB));
}

/** The same score over all housemates who completed the quiz. */
export function computeHousemateFit(quiz: Quiz, housemateQuizzes: Quiz[]): number | null {
  const differences: number[] = [];
  for (const other of housemateQuizzes) differences.push(...listDifferences(quiz, other));
  return scoreDifferences(differences);
}

/** All that one user may learn about another user's quiz. */
export function compareQuizzes(quizA: Quiz, quizB: Quiz): QuizComparison {
  const differences = listDifferences(quizA, quizB);
  const agreesOn: QuizTopicKey[] = [];
  const differsOn: QuizTopicKey[] = [];
  quizTopics.forEach(({ key }, index) => {
    const difference = differences[index];
    if (difference === undefined) return;
    if (difference <= MAX_AGREEING_DIFFERENCE) agreesOn.push(key);
    else differsOn.push(key);
  });
  return { compatibility: scoreDifferences(differences), agreesOn, differsOn };
}
