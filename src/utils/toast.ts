import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playErrorHaptic } from './haptics';

const TOAST_DURATION_MS = 3500;
export const UNDO_DURATION_MS = 5000;

const TONE_ICONS = { error: CircleAlert, success: CircleCheck };

export interface ToastContent {
  message: string;
  icon?: LucideIcon;
  onUndo?: () => void;
}

interface ActiveToast extends ToastContent {
  expiresAt: number;
  topOffset?: number;
  onExpire?: () => void;
}

let activeToast: ActiveToast | null = null;
let hostCount = 0;

/** Shows the active toast in the topmost host, which changes when a sheet opens or closes. */
function syncToastHost(): void {
  const toast = activeToast;
  if (!toast) {
    Toast.hide();
    return;
  }
  Toast.show({
    type: 'pill',
    position: toast.onUndo ? 'bottom' : 'top',
    topOffset: toast.topOffset,
    visibilityTime: toast.expiresAt - Date.now(),
    props: toast,
    onHide: () => {
      if (activeToast === toast) {
        activeToast = null;
        toast.onExpire?.();
      }
    },
  });
}

function replaceToast(toast: ActiveToast | null): void {
  const previousToast = activeToast;
  activeToast = toast;
  previousToast?.onExpire?.();
  syncToastHost();
  if (toast) {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }
}

/** Returns the function that unregisters the host. A toast expires with the last host. */
export function registerToastHost(): () => void {
  hostCount += 1;
  syncToastHost();
  return () => {
    hostCount -= 1;
    if (hostCount === 0) {
      replaceToast(null);
    } else {
      syncToastHost();
    }
  };
}

export function showToast(
  message: string,
  options: { tone?: keyof typeof TONE_ICONS; icon?: LucideIcon; topOffset?: number } = {},
): void {
  const { tone, icon = tone && TONE_ICONS[tone], topOffset } = options;
  if (tone === 'error') {
    playErrorHaptic();
  }
  replaceToast({ message, icon, topOffset, expiresAt: Date.now() + TOAST_DURATION_MS });
}

/**
 * Calls exactly one of `onUndo` and `onExpire`. The toast expires on its timeout, when it is swiped
 * away, when another toast replaces it, and when the returned function is called.
 */
export function showUndoToast(options: {
  message: string;
  onUndo: () => void;
  onExpire?: () => void;
}): () => void {
  const toast: ActiveToast = {
    ...options,
    expiresAt: Date.now() + UNDO_DURATION_MS,
    onUndo: () => {
      if (activeToast === toast) {
        activeToast = null;
        syncToastHost();
        options.onUndo();
      }
    },
  };
  replaceToast(toast);
  return () => {
    if (activeToast === toast) {
      replaceToast(null);
    }
  };
}
