import { viewingLimits } from '@semestay/contract/viewings';
import { useState, type ReactElement } from 'react';
import { Button, FieldLayout, IconButton, ListGroup, ListRow } from '@/components/ui';
import { TimeSlotSheet } from './TimeSlotSheet';
import { describeTime, formatViewingTime, type Counterpart } from './viewing-times';

interface TimesFieldProps {
  times: string[];
  onChange: (times: string[]) => void;
  counterpart: Counterpart;
  error?: string;
}

export function TimesField({ times, onChange, counterpart, error }: TimesFieldProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);

  function addTime(time: string): void {
    // The closing sheet still takes taps.
    if (isAdding && !times.includes(time)) onChange([...times, time].sort());
    setIsAdding(false);
  }

  return (
    <FieldLayout
      label="Times"
      hint={`Offer up to ${viewingLimits.timeCount}. ${counterpart.name} picks one.`}
      error={error}
    >
      {times.length > 0 && (
        <ListGroup>
          {times.map((time) => (
            <ListRow
              key={time}
              {...describeTime(time, counterpart)}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${formatViewingTime(time)}`}
                  size="small"
                  onPress={() => onChange(times.filter((other) => other !== time))}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {times.length < viewingLimits.timeCount && (
        <Button
          label="Add a time"
          icon="add"
          variant="soft"
          size="small"
          onPress={() => setIsAdding(true)}
        />
      )}
      <TimeSlotSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        counterpart={counterpart}
        onChoose={addTime}
      />
    </FieldLayout>
  );
}
