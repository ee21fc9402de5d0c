import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';
import {
  createModalQueue,
  ModalQueueContext,
  useFirstModal,
  useModalQueue,
} from '@/hooks/useModalQueue';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './Sheet.styles';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { ToastHost } from './ToastHost';

// onModalHide fires before UIKit has removed the view controller.
const NATIVE_DISMISS_DELAY_MS = 50;
// react-native-animatable replaces a duration of 0 with its default of 1000 ms.
const REDUCED_MOTION_DURATION_MS = 1;

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Called once the sheet has left the screen, when a system picker or share sheet can open. */
  onHidden?: () => void;
}

/**
 * A bottom sheet. Sibling sheets are shown one at a time, in the order requested. To open a sheet
 * over another, render it among the other's children.
 */
export function Sheet({ onHidden, ...modalProps }: SheetProps): ReactElement | null {
  const { isPresented, markDismissed } = useModalQueue(modalProps.isVisible, modalProps.onClose);

  // The keyboard of a field below the sheet would cover it.
  useEffect(() => {
    if (modalProps.isVisible) {
      Keyboard.dismiss();
    }
  }, [modalProps.isVisible]);

  if (!isPresented) {
    return null;
  }
  return (
    <SheetModal
      {...modalProps}
      onHidden={() => {
        markDismissed();
        onHidden?.();
      }}
    />
  );
}

function SheetModal({ isVisible, onHidden, ...panelProps }: SheetProps): ReactElement {
  const { title, onClose } = panelProps;
  const styles = useStyles(getStyles);
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [childQueue] = useState(createModalQueue);
  const hasChildModal = useFirstModal(childQueue) !== undefined;
  const [isHidden, setIsHidden] = useState(false);

  const notifyHidden = useEffectEvent(() => {
    setIsHidden(false);
    onHidden?.();
  });
  useEffect(() => {
    if (!isHidden) {
      return;
    }
    const timer = setTimeout(notifyHidden, NATIVE_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isHidden]);

  const inDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : DURATIONS_MS.sheetIn;
  const outDuration = isMotionReduced ? REDUCED_MOTION_DURATION_MS : DURATIONS_MS.sheetOut;

  return (
    <Modal
      // iOS cannot dismiss a modal until the one that it presents has left.
      isVisible={isVisible || hasChildModal}
      aria-label={title}
      style={styles.modal}
      deviceWidth={width}
      deviceHeight={height}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={() => onClose()} />
      }
      backdropOpacity={1}
      useNativeDriver
      animationInTiming={inDuration}
      animationOutTiming={outDuration}
      backdropTransitionInTiming={inDuration}
      backdropTransitionOutTiming={outDuration}
      onBackButtonPress={() => onClose()}
      onModalWillHide={Keyboard.dismiss}
      onModalHide={() => setIsHidden(true)}
    >
      <ModalQueueContext value={childQueue}>
        <SheetPanel {...panelProps} />
      </ModalQueueContext>
      {isVisible && <ToastHost />}
    </Modal>
  );
}
