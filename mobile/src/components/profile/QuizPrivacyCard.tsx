import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, SwitchRow } from '@/components/ui';
import { QUIZ_CHANGE_RULE } from './QuizChangeNotice';

interface QuizPrivacyCardProps {
  /** False where a QuizChangeNotice already states it. */
  hasChangeRule: boolean;
  isShown: boolean;
  onChange: (isShown: boolean) => void;
}

export function QuizPrivacyCard({
  hasChangeRule,
  isShown,
  onChange,
}: QuizPrivacyCardProps): ReactElement {
  return (
    <Card className="gap-0 py-1">
      <SwitchRow
        icon="eye-outline"
        label="Show my answers on my card"
        description="Everyone, not just your matches, sees where they agree and differ with you"
        value={isShown}
        onChange={onChange}
      />
      <View className="gap-2 border-t border-hairline px-1 py-3">
        <AppText variant="label" color="muted" className="font-regular">
          A score says how close two quizzes are overall, so it hints at your answers: 100 means
          they are the same. Someone who sees where you agree and differ can work your answers out.
        </AppText>
        {hasChangeRule && (
          <AppText variant="label" color="muted" className="font-regular">
            {QUIZ_CHANGE_RULE}
          </AppText>
        )}
      </View>
    </Card>
  );
}
