import {
  applyQuizAnswers,
  countQuizAnswers,
  quizTopics,
  type Quiz,
  type QuizAnswers,
} from '@semestay/contract/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, DiscardGuard, ProgressBar, ScrollBody, SubmitButton } from '@/components/ui';
import { updateProfile } from '@/lib/api/me';
import { QuizQuestion } from './QuizQuestion';

interface QuizFormProps {
  savedQuiz: Quiz;
  submitLabel: string;
  onSaved: () => void;
}

/** A screen body: the eight questions under a pinned progress bar. */
export function QuizForm({ savedQuiz, submitLabel, onSaved }: QuizFormProps): ReactElement {
  // Holds only what is chosen here, so that answers from another device show and are kept.
  const [quizAnswers, setQuizAnswers] = useState<QuizAnswers>({});
  const quiz = applyQuizAnswers(savedQuiz, quizAnswers);
  const save = useMutation({
    mutationFn: () => updateProfile({ quizAnswers }),
    onSuccess: onSaved,
  });
  const isChanged = quiz.some((answer, index) => answer !== savedQuiz[index]);
  const answerCount = countQuizAnswers(quiz);
  const progressLabel = `${answerCount} of ${quizTopics.length} answered`;

  const footer = (
    <SubmitButton
      label={submitLabel}
      error={save.error}
      isLoading={save.isPending}
      onPress={save.mutate}
    />
  );

  return (
    <>
      <View className="gap-2 px-4 py-3">
        <AppText variant="label">{progressLabel}</AppText>
        <ProgressBar label={progressLabel} value={answerCount} max={quizTopics.length} />
      </View>
      <ScrollBody footer={footer} className="gap-3 pt-1">
        <AppText color="muted" className="pb-1">
          Answer all eight, now or later, to get compatibility scores. Others see where you agree,
          never your answers.
        </AppText>
        {quizTopics.map((topic, index) => (
          <QuizQuestion
            key={topic.key}
            topic={topic}
            answer={quiz[index]}
            onChange={(answer) => setQuizAnswers({ ...quizAnswers, [topic.key]: answer })}
          />
        ))}
      </ScrollBody>
      <DiscardGuard isDirty={isChanged && !save.isPending} />
    </>
  );
}
