import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { liveRegionProps, useAnnouncement } from '@/lib/announce';
import { mergeClasses } from '@/theme/merge-classes';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { Icon } from './Icon';

export function getFieldBoxClass(isFocused: boolean, error: string | undefined): string {
  return mergeClasses(
    'min-h-14 flex-row items-center gap-2.5 rounded-control border-[1.5px] border-hairline bg-raised px-4',
    error && 'border-bad',
    isFocused && 'border-accent',
  );
}

interface FieldErrorProps {
  message: string | undefined;
  id?: string;
}

export function FieldError({ message, id }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View id={id} role="alert" {...liveRegionProps} className="flex-row gap-1.5 px-1">
      <Decoration>
        <Icon name="alert-circle" size={16} color="bad" />
      </Decoration>
      <AppText variant="label" color="bad" className="flex-1 font-medium">
        {message}
      </AppText>
    </View>
  );
}

interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  /** The id of the hint or error, for the input's aria-describedby. */
  messageId?: string;
  className?: string;
  children: ReactNode;
}

/** A label above any input, and its error or hint below. */
export function FieldLayout({
  label,
  hint,
  error,
  messageId,
  className,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View className={mergeClasses('gap-2', className)}>
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      {children}
      <FieldError id={messageId} message={error} />
      {hint && !error ? (
        <AppText id={messageId} variant="caption" color="muted" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
