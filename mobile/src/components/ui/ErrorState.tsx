import type { ReactElement } from 'react';
import { getErrorMessage, isUnavailableError } from '@/lib/api/errors';
import { navigateBack } from '@/lib/navigation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const message = getErrorMessage(error);
  if (isUnavailableError(error)) {
    return (
      <EmptyState
        illustration="search"
        title="This isn’t available"
        message={message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return (
    <EmptyState
      illustration="error"
      title="This didn’t load"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
