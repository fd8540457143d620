import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, ScrollBody } from '@/components/ui';
import { PickTimeForm } from '@/components/viewings/PickTimeForm';
import { ViewingDetails } from '@/components/viewings/ViewingDetails';
import { ViewingScreen } from '@/components/viewings/ViewingScreen';
import { useUserId } from '@/store/session';

function NoViewing({ threadId }: { threadId: string }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        illustration="calendar"
        title="No viewing is planned"
        message="See the place by video or in person before anyone signs."
        action={{
          label: 'Propose a viewing',
          onPress: () => router.replace(`/viewing/${threadId}/propose`),
        }}
      />
    </ScrollBody>
  );
}

export function ViewingDetailScreen(): ReactElement {
  const userId = useUserId();
  return (
    <ViewingScreen title="Viewing">
      {({ threadId, viewing, counterpart }) => {
        if (!viewing) return <NoViewing threadId={threadId} />;
        const Body =
          viewing.startsAt || viewing.proposerId === userId ? ViewingDetails : PickTimeForm;
        return <Body key={viewing.id} viewing={viewing} counterpart={counterpart} />;
      }}
    </ViewingScreen>
  );
}
