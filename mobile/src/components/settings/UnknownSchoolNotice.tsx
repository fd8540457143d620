import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useServerInfo } from '@/lib/api/server-info';
import { composeSupportMail } from '@/lib/compose-support-mail';

export function UnknownSchoolNotice({ domain }: { domain: string }): ReactElement | null {
  const address = useServerInfo().data?.supportEmail;
  if (!address) return null;
  return (
    <Notice
      title="Is your school missing?"
      message={`If students have addresses at ${domain}, send the school’s name to ${address} and we’ll check it.`}
      action={{
        label: 'Tell support',
        onPress: () => composeSupportMail(address, `Please add my school: ${domain}`),
      }}
    />
  );
}
