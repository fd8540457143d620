import {
  applyQuizAnswers,
  countQuizAnswers,
  quizTopics,
  type QuizAnswers,
  type User,
} from '@semestay/contract/accounts';
import { isQuizComplete } from '@semestay/contract/discovery';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  DiscardGuard,
  FontScaleLimit,
  ProgressBar,
  ScrollBody,
  SubmitButton,
} from '@/components/ui';
import { updateProfile } from '@/lib/api/me';
import { QuizChangeNotice } from './QuizChangeNotice';
import { QuizPrivacyCard } from './QuizPrivacyCard';
import { QuizQuestion } from './QuizQuestion';

interface QuizFormProps {
  user: User;
  submitLabel: string;
  onSaved: () => void;
}

/** A screen body: the eight questions under a pinned progress bar. */
export function QuizForm({ user, submitLabel, onSaved }: QuizFormProps): ReactElement {
  // Holds only what is chosen here, so that answers from another device show and are kept.
  const [quizAnswers, setQuizAnswers] = useState<QuizAnswers>({});
  const [showQuizAnswers, setShowQuizAnswers] = useState<boolean>();
  const quiz = applyQuizAnswers(user.quiz, quizAnswers);
  const isShown = showQuizAnswers ?? user.showQuizAnswers;
  const save = useMutation({
    mutationFn: () => updateProfile({ quizAnswers, showQuizAnswers }),
    onSuccess: onSaved,
  });
  const isChanged =
    quiz.some((answer, index) => answer !== user.quiz[index]) || isShown !== user.showQuizAnswers;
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
        <FontScaleLimit>
          <AppText variant="label">{progressLabel}</AppText>
        </FontScaleLimit>
        <ProgressBar label={progressLabel} value={answerCount} max={quizTopics.length} />
      </View>
      <ScrollBody footer={footer} className="gap-3 pt-1">
        <AppText color="muted" className="pb-1">
          {!isQuizComplete(user.quiz) &&
            'Answer all eight, now or later, to get compatibility scores. '}
          Others see one overall score. Your matches also see where you agree and differ.
        </AppText>
        <QuizChangeNotice user={user} />
        {quizTopics.map((topic, index) => (
          <QuizQuestion
            key={topic.key}
            topic={topic}
            answer={quiz[index]}
            isDisabled={user.quizChangesLeft === 0}
            onChange={(answer) => setQuizAnswers({ ...quizAnswers, [topic.key]: answer })}
          />
        ))}
        <QuizPrivacyCard
          hasChangeRule={!isQuizComplete(user.quiz)}
          isShown={isShown}
          onChange={setShowQuizAnswers}
        />
      </ScrollBody>
      <DiscardGuard isDirty={isChanged && !save.isPending} />
    </>
  );
}
