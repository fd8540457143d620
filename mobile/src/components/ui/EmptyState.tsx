import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { Decoration } from './Decoration';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustration-shapes';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Further suggestions, under the action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[360px] grow justify-center gap-6 self-center p-4">
      <View className="items-center gap-2">
        <Decoration>
          <Illustration name={illustration} />
        </Decoration>
        <AppText role="heading" variant="title" className="mt-3 text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      <View className="gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
