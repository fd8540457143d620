import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  /** Shown first, so that a long `message` cannot push it out of view. */
  warning?: ReactNode;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet shows progress until this settles, then closes or shows the error. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  warning,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });

  function cancelConfirmation(): void {
    if (confirmation.isError) confirmation.reset();
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'bad' : 'accent'}
        isLoading={confirmation.isPending}
        onPress={() => isOpen && confirmation.mutate()}
      />
      <Button
        label={cancelLabel}
        variant="ghost"
        tone="neutral"
        size="small"
        onPress={cancelConfirmation}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={cancelConfirmation} title={title} footer={footer}>
      {warning}
      <AppText color="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
