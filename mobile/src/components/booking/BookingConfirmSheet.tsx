import { useState, type ReactElement } from 'react';
import { Card, ConfirmSheet, SwitchRow } from '@/components/ui';
import type { Confirmation } from './booking-confirmations';

interface BookingConfirmSheetProps {
  confirmation: Confirmation;
  isOpen: boolean;
  onClose: () => void;
}

export function BookingConfirmSheet({
  confirmation: { option, onConfirm, ...content },
  ...sheetProps
}: BookingConfirmSheetProps): ReactElement {
  const [isOptionOn, setIsOptionOn] = useState(false);
  return (
    <ConfirmSheet
      {...content}
      {...sheetProps}
      onConfirm={() => onConfirm(option !== undefined && isOptionOn)}
    >
      {option && (
        <Card className="py-1">
          <SwitchRow {...option} value={isOptionOn} onChange={setIsOptionOn} />
        </Card>
      )}
    </ConfirmSheet>
  );
}
