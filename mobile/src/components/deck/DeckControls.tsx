import type { SwipeDirection } from '@semestay/contract/discovery';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useKeyboardShortcuts } from '@/lib/keyboard-shortcuts';
import { flushTransitions } from './transition-queue';

type DeckAction = SwipeDirection | 'undo';

interface DeckButtonsProps {
  likeLabel: string;
  canSwipe: boolean;
  canUndo: boolean;
  onAction: (action: DeckAction) => void;
}

const DeckButtons = memo(function DeckButtons({
  likeLabel,
  canSwipe,
  canUndo,
  onAction,
}: DeckButtonsProps): ReactElement {
  const passCard = (): void => onAction('pass');
  const likeCard = (): void => onAction('like');
  const undoSwipe = (): void => onAction('undo');
  useKeyboardShortcuts({ ArrowLeft: passCard, ArrowRight: likeCard, Backspace: undoSwipe });

  return (
    <View className="flex-row items-center justify-center gap-6 pb-3">
      <IconButton
        icon="close"
        label="Pass"
        variant="outline"
        size="large"
        isDisabled={!canSwipe}
        onPress={passCard}
      />
      <IconButton icon="arrow-undo" label="Undo" isDisabled={!canUndo} onPress={undoSwipe} />
      <IconButton
        icon="heart"
        label={likeLabel}
        variant="solid"
        size="large"
        isDisabled={!canSwipe}
        onPress={likeCard}
      />
    </View>
  );
});

interface DeckControlsProps {
  likeLabel: string;
  /** Undefined when there is no card. */
  onSwipe: ((direction: SwipeDirection) => void) | undefined;
  onUndo: (() => void) | undefined;
}

/** The handlers change with every card, so the buttons read them from a ref and do not re-render. */
export function DeckControls({ likeLabel, onSwipe, onUndo }: DeckControlsProps): ReactElement {
  const handlers = useRef({ onSwipe, onUndo });
  useLayoutEffect(() => {
    handlers.current = { onSwipe, onUndo };
  });

  const runAction = useCallback((action: DeckAction) => {
    // A press must not overtake a drag's swipe that is still to be stored.
    flushTransitions();
    if (action === 'undo') handlers.current.onUndo?.();
    else handlers.current.onSwipe?.(action);
  }, []);

  return (
    <DeckButtons
      likeLabel={likeLabel}
      canSwipe={Boolean(onSwipe)}
      canUndo={Boolean(onUndo)}
      onAction={runAction}
    />
  );
}
