import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';
import { composeSupportMail } from '@/lib/compose-support-mail';

/** Shown for every reset, because reporting an undeliverable code would reveal the account. */
export function LostContactNotice(): ReactElement | null {
  const address = useServerInfo().data?.supportEmail;
  if (!address) return null;
  return (
    <Notice
      title="If no code arrives"
      message="Go back and check for typos, or try your account’s other email or phone number. If neither works any more, support can help."
      action={{
        label: 'Contact support',
        onPress: () => composeSupportMail(address, 'I can’t get my reset code'),
      }}
    />
  );
}
