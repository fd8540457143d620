import type { ReactElement } from 'react';
import { QuizForm } from '@/components/profile/QuizForm';
import { AccountQueryState } from '@/components/settings/AccountQueryState';
import { Screen, showToast } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

function closeQuiz(): void {
  showToast('Answers saved');
  navigateBack('/profile');
}

export function QuizScreen(): ReactElement {
  return (
    <Screen title="Lifestyle quiz" backHref="/profile">
      <AccountQueryState isFresh>
        {(user) => <QuizForm user={user} submitLabel="Save" onSaved={closeQuiz} />}
      </AccountQueryState>
    </Screen>
  );
}
