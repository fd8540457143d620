import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Sheet, type SheetControlProps } from '@/components/ui';

interface FilterSheetProps extends SheetControlProps {
  applyLabel: string;
  isValid: boolean;
  onApply: () => void;
  onReset: () => void;
  children: ReactNode;
}

export function FilterSheet({
  applyLabel,
  isValid,
  onApply,
  onReset,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  function applyAndClose(): void {
    onApply();
    sheetProps.onClose();
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button label="Reset" variant="outline" onPress={onReset} />
      <Button label={applyLabel} className="flex-1" isDisabled={!isValid} onPress={applyAndClose} />
    </View>
  );
  return <Sheet title="Filters" footer={footer} {...sheetProps} />;
}
