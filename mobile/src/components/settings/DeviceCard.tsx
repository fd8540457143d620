import type { DeviceSession } from '@semestay/contract/accounts';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Badge, Button, Card, ListRow } from '@/components/ui';

interface DeviceCardProps {
  session: DeviceSession;
  onSignOut: () => void;
}

export function DeviceCard({ session, onSignOut }: DeviceCardProps): ReactElement {
  const deviceName = session.deviceName ?? 'Unnamed device';
  const description = session.isCurrent
    ? 'Active now'
    : `Last active ${format(session.lastUsedAt, 'MMM d')}`;
  const trailing = session.isCurrent ? (
    <Badge label="This device" tone="good" icon="checkmark" />
  ) : (
    <Button
      label="Sign out"
      aria-label={`Sign out ${deviceName}`}
      variant="outline"
      size="small"
      onPress={onSignOut}
    />
  );

  return (
    <Card className="py-1">
      <ListRow
        icon="phone-portrait-outline"
        tone="note"
        label={deviceName}
        description={description}
        trailing={trailing}
      />
    </Card>
  );
}
