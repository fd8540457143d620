import type { DeviceSession } from '@semestay/contract/accounts';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Button, Card, ListRow } from '@/components/ui';

interface DeviceCardProps {
  session: DeviceSession;
  onSignOut: () => void;
}

export function DeviceCard({ session, onSignOut }: DeviceCardProps): ReactElement {
  const deviceName = session.deviceName ?? 'Unnamed device';
  const lastActive = `Last active ${format(session.lastUsedAt, 'MMM d')}`;

  return (
    <Card className="gap-0 py-1.5">
      <ListRow
        icon="phone-portrait-outline"
        tone={session.isCurrent ? 'good' : 'note'}
        label={deviceName}
        description={session.isCurrent ? 'This device' : lastActive}
      />
      {!session.isCurrent && (
        <Button
          label="Sign out"
          aria-label={`Sign out ${deviceName}`}
          variant="outline"
          size="small"
          className="mb-2.5"
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}
