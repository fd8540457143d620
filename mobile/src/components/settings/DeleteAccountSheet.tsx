import type { ReactElement } from 'react';
import { showToast, type SheetControlProps } from '@/components/ui';
import { deleteAccount } from '@/lib/api/account-settings';
import { PasswordConfirmSheet } from './PasswordConfirmSheet';

async function confirmDeletion(password: string): Promise<void> {
  await deleteAccount(password);
  showToast('Your account is deleted');
}

export function DeleteAccountSheet(sheetProps: SheetControlProps): ReactElement {
  return (
    <PasswordConfirmSheet
      {...sheetProps}
      title="Delete your account?"
      message="This can’t be undone."
      confirmLabel="Delete for good"
      onConfirm={confirmDeletion}
    />
  );
}
