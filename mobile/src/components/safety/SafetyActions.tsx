import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, ErrorNotice, ListGroup, ListRow, Notice } from '@/components/ui';
import { setBlocked, useIsBlocked } from '@/lib/api/safety';
import { endMatch } from '@/lib/api/swipes';
import { useTeamLookup } from '@/lib/api/teams';
import { REPORT_CONFIRMATION, ReportSheet } from './ReportSheet';
import { SharedBookingWarning } from './SharedBookingWarning';

export interface SafetyTarget {
  person: { id: string; name: string };
  /** When set, a report is about this listing of `person`. */
  listingId?: string;
}

export function SafetyActions({ person, listingId }: SafetyTarget): ReactElement {
  const [openSheet, setOpenSheet] = useState<'report' | 'unmatch' | 'block' | null>(null);
  const [hasReported, setHasReported] = useState(false);
  const isBlocked = useIsBlocked(person.id);
  const isMatched = useTeamLookup(person.id).data?.isMatched;
  const unmatch = useMutation({ mutationFn: () => endMatch(person.id) });
  const unblock = useMutation({ mutationFn: () => setBlocked(person.id, false) });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {hasReported && <Notice tone="good" message={REPORT_CONFIRMATION} />}
      {unmatch.isSuccess && <Notice message={`You unmatched ${person.name}.`} />}
      {isBlocked && <Notice icon="ban" message={`You blocked ${person.name}.`} />}
      <ErrorNotice error={unblock.error} />
      <ListGroup>
        <ListRow
          icon="flag"
          tone="caution"
          label={listingId ? 'Report this listing' : `Report ${person.name}`}
          description="Tell our support team what is wrong"
          onPress={() => setOpenSheet('report')}
        />
        {isMatched && (
          <ListRow
            icon="heart-dislike"
            tone="neutral"
            label={`Unmatch ${person.name}`}
            description="End your match and close its chat"
            onPress={() => setOpenSheet('unmatch')}
          />
        )}
        {isBlocked ? (
          <ListRow
            icon="lock-open"
            tone="neutral"
            label={`Unblock ${person.name}`}
            onPress={() => unblock.mutate()}
          />
        ) : (
          <ListRow
            icon="ban"
            tone="bad"
            label={`Block ${person.name}`}
            description="Stop messages and requests"
            onPress={() => setOpenSheet('block')}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isOpen={openSheet === 'unmatch'}
        onClose={closeSheet}
        title={`Unmatch ${person.name}?`}
        message="Your roommate chat closes, and your team ends if you have one. Bookings stay as they are. We don’t notify them."
        confirmLabel="Unmatch"
        isDestructive
        onConfirm={unmatch.mutateAsync}
      />
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        targetType={listingId ? 'listing' : 'user'}
        targetId={listingId ?? person.id}
        onReported={() => setHasReported(true)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        title={`Block ${person.name}?`}
        warning={<SharedBookingWarning personId={person.id} />}
        message={
          'You won’t see each other’s places or profiles, and neither of you can send messages ' +
          'or requests. A booking you already share continues. We don’t notify them.'
        }
        confirmLabel="Block"
        isDestructive
        onConfirm={() => setBlocked(person.id, true)}
      />
    </>
  );
}
