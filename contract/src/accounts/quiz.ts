import { z } from 'zod';

/** In the order of `User.quiz`. No topic may use a trait that fair-housing law protects. */
export const quizTopics = [
  {
    key: 'sleep',
    label: 'Sleep hours',
    question: 'When do you go to bed?',
    lowLabel: 'Early',
    highLabel: 'Very late',
  },
  {
    key: 'tidiness',
    label: 'Tidiness',
    question: 'How tidy do you keep shared rooms?',
    lowLabel: 'Lived-in',
    highLabel: 'Spotless',
  },
  {
    key: 'noise',
    label: 'Noise',
    question: 'How does home sound?',
    lowLabel: 'Quiet',
    highLabel: 'Lively',
  },
  {
    key: 'guests',
    label: 'Guests',
    question: 'How often do you have people over?',
    lowLabel: 'Rarely',
    highLabel: 'Most days',
  },
  {
    key: 'smoking',
    label: 'Smoking',
    question: 'How do you feel about smoking at home?',
    lowLabel: 'Never',
    highLabel: 'Fine with me',
  },
  {
    key: 'pets',
    label: 'Pets',
    question: 'Would you live with pets?',
    lowLabel: 'Rather not',
    highLabel: 'Love to',
  },
  {
    key: 'sociability',
    label: 'Sociability',
    question: 'How much time do you spend with roommates?',
    lowLabel: 'Keep to myself',
    highLabel: 'Always together',
  },
  {
    key: 'sharing',
    label: 'Sharing things',
    question: 'Do you share food and belongings?',
    lowLabel: 'Keep separate',
    highLabel: 'Share everything',
  },
] as const;
export type QuizTopic = (typeof quizTopics)[number];
export type QuizTopicKey = QuizTopic['key'];

/** Each change shows a new set of scores, and enough of those would give other people's answers away. */
export const quizChangeLimit = { maxCount: 3, windowDays: 30 } as const;

export const quizScale = [1, 2, 3, 4, 5] as const;

const answerMessage = 'Each quiz answer is a whole number from 1 to 5.';
const lengthMessage = `The quiz has ${quizTopics.length} answers. Use null for a skipped question.`;

const answerSchema = z.int(answerMessage).min(1, answerMessage).max(5, answerMessage);

export const quizSchema = z
  .array(answerSchema.nullable(), lengthMessage)
  .length(quizTopics.length, lengthMessage);
/** One answer per topic; null marks an unanswered question. */
export type Quiz = z.infer<typeof quizSchema>;

export const quizAnswersSchema = z.partialRecord(
  z.enum(quizTopics.map((topic) => topic.key)),
  answerSchema,
  'Send quizAnswers as an object of topics and answers.',
);
/** Answers to some of the topics. */
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

export function applyQuizAnswers(quiz: Quiz, answers: QuizAnswers = {}): Quiz {
  return quizTopics.map(({ key }, index) => answers[key] ?? quiz[index] ?? null);
}

export function countQuizAnswers(quiz: Quiz): number {
  return quiz.filter((answer) => answer !== null).length;
}
