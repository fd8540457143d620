import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, ListGroup, ListRow, Notice, ScrollBody, showErrorToast } from '@/components/ui';
import { describeTime } from './viewing-times';
import { ViewingActions, type ViewingProps } from './ViewingActions';
import { ViewingSummary } from './ViewingSummary';

/** A confirmed viewing, or the user's own proposal. */
export function ViewingDetails({ viewing, counterpart }: ViewingProps): ReactElement {
  const { times, startsAt, calendarUrl } = viewing;
  // The system's browser hands an iCalendar file to the calendar app, with no permission needed.
  const footer = calendarUrl && (
    <Button
      label="Add to calendar"
      icon="calendar"
      onPress={() => Linking.openURL(calendarUrl).catch(showErrorToast)}
    />
  );

  return (
    <ScrollBody footer={footer}>
      {startsAt ? (
        <Notice
          tone="good"
          title="Confirmed"
          message="A viewing is free. Rent and deposit are paid only in the app."
        />
      ) : (
        <Notice icon="time" message={`Waiting for ${counterpart.name} to pick a time.`} />
      )}
      <ListGroup>
        {(startsAt ? [startsAt] : times).map((time) => (
          <ListRow key={time} icon="calendar" {...describeTime(time, counterpart)} />
        ))}
      </ListGroup>
      <ViewingSummary viewing={viewing} />
      <ViewingActions viewing={viewing} counterpart={counterpart} />
    </ScrollBody>
  );
}
