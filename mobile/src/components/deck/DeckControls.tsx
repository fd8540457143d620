import type { SwipeDirection } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useKeyboardShortcuts } from '@/lib/keyboard-shortcuts';

interface DeckControlsProps {
  likeLabel: string;
  /** Undefined when there is no card. */
  onSwipe: ((direction: SwipeDirection) => void) | undefined;
  onUndo: (() => void) | undefined;
}

export function DeckControls({ likeLabel, onSwipe, onUndo }: DeckControlsProps): ReactElement {
  const passCard = (): void => onSwipe?.('pass');
  const likeCard = (): void => onSwipe?.('like');
  const undoSwipe = (): void => onUndo?.();
  useKeyboardShortcuts({ ArrowLeft: passCard, ArrowRight: likeCard, Backspace: undoSwipe });

  return (
    <View className="flex-row items-center justify-center gap-6 pb-3">
      <IconButton
        icon="close"
        label="Pass"
        variant="outline"
        size="large"
        isDisabled={!onSwipe}
        onPress={passCard}
      />
      <IconButton icon="arrow-undo" label="Undo" isDisabled={!onUndo} onPress={undoSwipe} />
      <IconButton
        icon="heart"
        label={likeLabel}
        variant="solid"
        size="large"
        isDisabled={!onSwipe}
        onPress={likeCard}
      />
    </View>
  );
}
