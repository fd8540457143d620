import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/announce';
import { getErrorMessage, isRefusal, unreachableRefusal } from '@/lib/api/errors';
import { mergeClasses } from '@/theme/merge-classes';
import { tones, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Button, type LabeledAction } from './Button';
import { Decoration } from './Decoration';
import { Icon, type IconName } from './Icon';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'sparkles',
  good: 'checkmark-circle',
  note: 'information-circle',
  caution: 'warning',
  bad: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'note',
  icon = toneIcons[tone],
  action,
  className,
}: NoticeProps): ReactElement {
  const { color, washClass } = tones[tone];
  const isAlert = tone === 'bad';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={mergeClasses('gap-3 rounded-control p-4', washClass, className)}
    >
      <View className="flex-row gap-2.5">
        <Decoration>
          <Icon name={icon} color={color} />
        </Decoration>
        <View className="shrink gap-1 pt-px">
          {title ? (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="label" color={color} className="font-medium">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="outline" size="small" tone={tone} />}
    </View>
  );
}

interface ErrorNoticeProps {
  error: unknown;
  /** Adds a "Try again" button when the server was unreachable. */
  onRetry?: () => void;
}

/** Why a save or an action failed. It renders nothing without an `error`. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  if (!error) return null;
  const canRetry = onRetry && isRefusal(error, unreachableRefusal);
  return (
    <Notice
      tone="bad"
      message={getErrorMessage(error)}
      action={canRetry ? { label: 'Try again', onPress: onRetry } : undefined}
    />
  );
}
