import { useState, type ReactElement } from 'react';
import { AppText, Button, ConfirmSheet, EmptyState, SkeletonRows } from '@/components/ui';
import { PagedList } from '@/components/ui/PagedList';
import { signOutDevice, signOutOtherDevices, useDeviceSessions } from '@/lib/api/account-settings';
import { DeviceCard } from './DeviceCard';

export function DeviceList(): ReactElement {
  const sessionsQuery = useDeviceSessions();
  const [selectedSessionId, setSelectedSessionId] = useState<string | null>(null);
  const [isConfirmingAll, setIsConfirmingAll] = useState(false);
  const hasOtherDevices = sessionsQuery.data?.some((session) => !session.isCurrent);

  const header = (
    <>
      <AppText color="muted">Don’t recognize one? Sign it out, then change your password.</AppText>
      {hasOtherDevices && (
        <Button
          label="Sign out all other devices"
          variant="soft"
          size="small"
          onPress={() => setIsConfirmingAll(true)}
        />
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={sessionsQuery}
        header={header}
        getKey={(session) => session.id}
        renderItem={(session) => (
          <DeviceCard session={session} onSignOut={() => setSelectedSessionId(session.id)} />
        )}
        skeleton={<SkeletonRows count={3} />}
        empty={<EmptyState illustration="search" title="No devices are signed in" />}
      />
      <ConfirmSheet
        isOpen={selectedSessionId !== null}
        onClose={() => setSelectedSessionId(null)}
        title="Sign out that device?"
        message="It will need your password to sign in again."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={() => selectedSessionId && signOutDevice(selectedSessionId)}
      />
      <ConfirmSheet
        isOpen={isConfirmingAll}
        onClose={() => setIsConfirmingAll(false)}
        title="Sign out all other devices?"
        message="You stay signed in here. The others will need your password."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={signOutOtherDevices}
      />
    </>
  );
}
