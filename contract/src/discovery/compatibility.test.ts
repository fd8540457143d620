import { expect, test } from 'vitest';
import { compareQuizzes, computeCompatibility } from './compatibility';

const buildQuiz = (answer) => Array(8).fill(answer);

test.each([
  [buildQuiz(3), buildQuiz(3), 100],
  [[1, 2, 3, 4, 5, 4, 3, 2], [2, 1, 4, 5, 4, 3, 2, 3], 75],
  [buildQuiz(1), buildQuiz(5), 0],
  [buildQuiz(1), [2, 1, 1, 1, 1, 1, 1, 1], 97],
  [buildQuiz(1), [5, 1, 1, 1, 1, 1, 1, 1], 88],
])('scores %j against %j as %i', (quizA, quizB, expectedScore) => {
  expect(computeCompatibility(quizA, quizB)).toBe(expectedScore);
});

test('gives no score and no topics when one answer is missing', () => {
  expect(compareQuizzes(buildQuiz(3), [3, 3, 3, 3, 3, 3, 3, null])).toEqual({
    compatibility: null,
    agreesOn: [],
    differsOn: [],
  });
});

test('counts answers that are one step apart as agreement', () => {
  expect(compareQuizzes(buildQuiz(1), [1, 2, 3, 4, 5, 2, 2, 2])).toMatchObject({
    agreesOn: ['sleep', 'tidiness', 'pets', 'sociability', 'sharing'],
    differsOn: ['noise', 'guests', 'smoking'],
  });
});
