import { quizScale, type QuizTopic } from '@semestay/contract/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, SpringPressable } from '@/components/ui';
import { mergeClasses } from '@/theme/merge-classes';

interface QuizQuestionProps {
  topic: QuizTopic;
  answer: number | null | undefined;
  isDisabled: boolean;
  onChange: (answer: number) => void;
}

export function QuizQuestion({
  topic,
  answer,
  isDisabled,
  onChange,
}: QuizQuestionProps): ReactElement {
  const endNames: Record<number, string> = {
    1: `1, ${topic.lowLabel}`,
    5: `5, ${topic.highLabel}`,
  };

  return (
    <Card>
      <View className="gap-0.5">
        <AppText variant="caption" color="accent" className="font-bold">
          {topic.label}
        </AppText>
        <AppText className="font-bold">{topic.question}</AppText>
      </View>
      <View role="radiogroup" aria-label={topic.question} className="flex-row gap-2">
        {quizScale.map((step) => (
          <SpringPressable
            key={step}
            role="radio"
            aria-checked={step === answer}
            aria-label={endNames[step]}
            isDisabled={isDisabled}
            onPress={() => onChange(step)}
            className={mergeClasses(
              'min-h-12 flex-1 items-center justify-center rounded-tile border',
              step === answer ? 'border-accent bg-accent' : 'border-outline bg-page',
              isDisabled && step !== answer && 'opacity-40',
            )}
          >
            <AppText color={step === answer ? 'on-accent' : 'foreground'} className="font-bold">
              {step}
            </AppText>
          </SpringPressable>
        ))}
      </View>
      <View aria-hidden className="-mt-1 flex-row gap-4">
        <AppText variant="caption" color="muted" className="flex-1">
          {topic.lowLabel}
        </AppText>
        <AppText variant="caption" color="muted" className="flex-1 text-right">
          {topic.highLabel}
        </AppText>
      </View>
    </Card>
  );
}
