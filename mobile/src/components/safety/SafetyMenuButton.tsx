import { useState, type ReactElement } from 'react';
import { IconButton, Sheet } from '@/components/ui';
import { SafetyActions, type SafetyTarget } from './SafetyActions';

export function SafetyMenuButton(target: SafetyTarget): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Report or block"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Report or block">
        <SafetyActions {...target} />
      </Sheet>
    </>
  );
}
