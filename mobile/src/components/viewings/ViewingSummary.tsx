import { viewingKindLabels, type Viewing } from '@semestay/contract/viewings';
import type { ReactElement } from 'react';
import { useLinkConfirmation } from '@/components/links/useLinkConfirmation';
import { Button, Card, CardHeader, IconTile } from '@/components/ui';
import { parseWebLink } from '@/lib/web-links';

export function ViewingSummary({ viewing }: { viewing: Viewing }): ReactElement {
  const { kind, location, startsAt } = viewing;
  const { confirmLink, linkSheet } = useLinkConfirmation();
  const link = kind === 'video' ? parseWebLink(location) : undefined;

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={kind === 'video' ? 'videocam' : 'walk'} />}
        title={viewingKindLabels[kind]}
        description={link ? `On ${link.host}` : location || 'No meeting place is set.'}
      />
      {link && startsAt ? (
        <Button
          label="Join the call"
          variant="soft"
          size="small"
          onPress={() => confirmLink(link)}
        />
      ) : null}
      {linkSheet}
    </Card>
  );
}
