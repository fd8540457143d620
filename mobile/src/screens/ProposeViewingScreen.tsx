import type { ReactElement } from 'react';
import { ProposeViewingForm } from '@/components/viewings/ProposeViewingForm';
import { ViewingScreen } from '@/components/viewings/ViewingScreen';

export function ProposeViewingScreen(): ReactElement {
  return (
    <ViewingScreen title="Propose a viewing">
      {(state) => <ProposeViewingForm {...state} />}
    </ViewingScreen>
  );
}
