import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';

interface SectionProps {
  title: string;
  description?: string;
  action?: LabeledAction;
  children?: ReactNode;
}

/** A section heading and the content under it. */
export function Section({ title, description, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {description ? (
            <AppText variant="label" color="muted" className="font-regular">
              {description}
            </AppText>
          ) : null}
        </View>
        {action && <Button {...action} variant="ghost" size="small" className="-my-3 -mr-2 px-2" />}
      </View>
      {children}
    </View>
  );
}
