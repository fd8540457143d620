import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListGroup, showErrorToast, SwitchRow } from '@/components/ui';
import { useMe } from '@/lib/api/me';
import { updateDigestSettings, useDigestSettings } from '@/lib/api/saved-searches';

/** It renders nothing for an account without an email address. */
export function DigestSwitch(): ReactElement | null {
  const email = useMe().data?.email;
  const { data: settings } = useDigestSettings();
  const updating = useMutation({ mutationFn: updateDigestSettings, onError: showErrorToast });
  if (!email || !settings) return null;

  return (
    <ListGroup>
      <SwitchRow
        icon="mail"
        tone="note"
        label="Email me new places"
        description="At most once a day"
        value={(updating.isPending ? updating.variables : settings).isEnabled}
        onChange={(isEnabled) => updating.mutate({ isEnabled })}
      />
    </ListGroup>
  );
}
