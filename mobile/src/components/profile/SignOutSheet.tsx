import type { ReactElement } from 'react';
import { ConfirmSheet, type SheetControlProps } from '@/components/ui';
import { signOut } from '@/lib/api/auth';
import { UnsentNotice } from './UnsentNotice';

export function SignOutSheet(props: SheetControlProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      message="Your places, chats and bookings stay in your account for when you sign in again."
      confirmLabel="Sign out"
      onConfirm={signOut}
    >
      <UnsentNotice />
    </ConfirmSheet>
  );
}
