import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useId, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  registerSheet,
  SheetManager,
  SheetProvider,
  useProviderContext,
} from 'react-native-actions-sheet';
import { SheetLayer, useIsTopLayer } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const SHEET_ID = 'sheet';

export interface SheetControlProps extends Pick<SheetPanelProps, 'onClose'> {
  isOpen: boolean;
}

type SheetProps = SheetControlProps & SheetPanelProps;

// A payload would reach the sheet one render late, which moves the cursor of a controlled input.
const SheetPropsContext = createContext<SheetProps | null>(null);

/** SheetManager mounts this for each opening, and unmounts it once it has closed. */
function ManagedSheet(): ReactElement {
  const props = use(SheetPropsContext);
  if (!props) throw new Error('ManagedSheet requires a SheetPropsContext provider.');
  const { isOpen, ...panelProps } = props;
  const context = useProviderContext();

  useEffect(() => {
    if (!isOpen) void SheetManager.hide(SHEET_ID, { context });
  }, [isOpen, context]);

  return (
    <SheetLayer>
      <SheetPanel {...panelProps} />
    </SheetLayer>
  );
}

registerSheet(SHEET_ID, ManagedSheet);

/**
 * Each sheet has its own provider, so that its content keeps the caller's form and route. It is
 * hidden while another screen covers its own, as after a tap on an alert.
 */
export function Sheet(props: SheetProps): ReactElement {
  const context = useId();
  const isOpen = useIsFocused() && props.isOpen;
  // iOS cannot present a modal until its sibling has closed.
  const shouldShow = useIsTopLayer() && isOpen;

  const handleClose = useEffectEvent(() => {
    if (isOpen) props.onClose();
  });

  useEffect(() => {
    if (!shouldShow) return;
    Keyboard.dismiss();
    void SheetManager.show(SHEET_ID, { context, onClose: () => handleClose() });
  }, [shouldShow, context]);

  return (
    <SheetPropsContext value={{ ...props, isOpen }}>
      <SheetProvider context={context} />
    </SheetPropsContext>
  );
}
