import type { ComponentProps, ReactElement } from 'react';
import { isRefusal, unreachableRefusal } from '@/lib/api/errors';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** The failure of the last submission, if any. */
  error: unknown;
}

/** A Button under the reason for `error`. It reads "Try again" when the server was unreachable. */
export function SubmitButton({ error, label, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} label={isRefusal(error, unreachableRefusal) ? 'Try again' : label} />
    </>
  );
}
