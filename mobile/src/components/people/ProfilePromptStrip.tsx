import { isQuizComplete } from '@semestay/contract/discovery';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FontScaleLimit } from '@/components/ui';
import { useMe } from '@/lib/api/me';

const hiddenPrompt = {
  label: 'You’re hidden. Show your profile',
  icon: 'eye-off-outline',
  href: '/settings/profile',
} as const;
const quizPrompt = {
  label: 'Finish the quiz to see scores',
  icon: 'sparkles',
  href: '/settings/quiz',
} as const;

/** Leads to what the user must fill in before People works fully for them. */
export function ProfilePromptStrip(): ReactElement | null {
  const { data: user } = useMe();
  if (!user || (user.lookingForRoommates && isQuizComplete(user.quiz))) return null;

  const { href, ...prompt } = user.lookingForRoommates ? quizPrompt : hiddenPrompt;
  return (
    <FontScaleLimit>
      <Button
        {...prompt}
        variant="soft"
        tone="note"
        size="small"
        className="mx-4 mt-2"
        onPress={() => router.push(href)}
      />
    </FontScaleLimit>
  );
}
