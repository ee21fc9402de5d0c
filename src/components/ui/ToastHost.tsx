import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';
import { registerToastHost, type ToastContent } from '@/utils/toast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { getStyles } from './ToastHost.styles';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 72;

function ToastPill({ message, icon, onUndo }: ToastContent): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <View role="status" style={[styles.pill, onUndo && styles.undoPill]}>
      {icon && <Icon icon={icon} color="toastText" size={16} />}
      <AppText variant="snippet" weight="500" color="toastText" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable style={styles.undoButton} onPress={onUndo}>
          <AppText weight="700" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  pill: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastPill {...props} />,
};

/** Rendered once at the root, and once in each modal, which would cover the root's toast. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(registerToastHost, []);

  return (
    <Toast
      type="pill"
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : DURATIONS_MS.rowIn }}
    />
  );
}
