import { useState } from 'react';

/**
 * Drives a ConfirmSheet inside another sheet. `onConfirmed` runs once the ConfirmSheet has left,
 * because iOS cannot dismiss a modal while the one that it presented is closing.
 */
export function useNestedConfirmation(onConfirmed: () => void) {
  const [state, setState] = useState<'hidden' | 'visible' | 'accepted'>('hidden');

  return {
    open: () => setState('visible'),
    sheetProps: {
      isVisible: state === 'visible',
      onConfirm: () => setState('accepted'),
      onClose: () => setState('hidden'),
      onHidden() {
        setState('hidden');
        if (state === 'accepted') onConfirmed();
      },
    },
  };
}
