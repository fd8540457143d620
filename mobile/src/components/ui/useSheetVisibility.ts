import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import { create } from 'zustand';

// iOS cannot present a modal while a sibling is still closing, so an opening sheet waits for it.
const useClosingSheetCount = create(() => 0);

const useOpenSheetCount = create(() => 0);

/** While true, iOS cannot present a Modal from outside the sheet. */
export function useHasVisibleSheet(): boolean {
  const openSheetCount = useOpenSheetCount();
  const closingSheetCount = useClosingSheetCount();
  return openSheetCount + closingSheetCount > 0;
}

interface SheetVisibility {
  /** Changes after each close, so that the next opening starts from a fresh ActionSheet. */
  instanceKey: number;
  sheetRef: RefObject<ActionSheetRef | null>;
  handleCloseStart: () => void;
  handleCloseEnd: () => void;
}

/** Drives the imperative ActionSheet from an `isOpen` prop. */
export function useSheetVisibility(isOpen: boolean, onClose: () => void): SheetVisibility {
  const sheetRef = useRef<ActionSheetRef>(null);
  const [instanceKey, setInstanceKey] = useState(0);
  const isWaiting = useClosingSheetCount((count) => isOpen && count > 0);

  // ActionSheet's drag gesture keeps the callbacks of its first render.
  const latestProps = useRef({ isOpen, onClose });
  useLayoutEffect(() => {
    latestProps.current = { isOpen, onClose };
  });

  useLayoutEffect(() => {
    if (!isOpen && sheetRef.current?.isOpen()) sheetRef.current.hide();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || useClosingSheetCount.getState() > 0 || sheetRef.current?.isOpen()) return;
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, [isOpen, isWaiting, instanceKey]);

  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);

  function handleCloseStart(): void {
    useClosingSheetCount.setState((count) => count + 1);
    if (latestProps.current.isOpen) latestProps.current.onClose();
  }

  function handleCloseEnd(): void {
    setInstanceKey((key) => key + 1);
    useClosingSheetCount.setState((count) => count - 1);
  }

  return { instanceKey, sheetRef, handleCloseStart, handleCloseEnd };
}
