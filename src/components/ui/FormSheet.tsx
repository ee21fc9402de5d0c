import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  hasUnsavedChanges: boolean;
}

/** A sheet that asks before it closes with unsaved changes. */
export function FormSheet({
  hasUnsavedChanges,
  isVisible,
  onClose,
  onHidden,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  // A notification tap hides the sheet with its changes intact until the user comes back.
  const isFocused = useIsFocused();
  const [confirmation, setConfirmation] = useState<'hidden' | 'visible' | 'accepted'>('hidden');

  return (
    <Sheet
      isVisible={isVisible && isFocused}
      onClose={hasUnsavedChanges ? () => setConfirmation('visible') : onClose}
      onHidden={() => !isVisible && onHidden?.()}
      {...sheetProps}
    >
      {children}
      <ConfirmSheet
        isVisible={confirmation === 'visible' && isFocused}
        title="Discard changes?"
        message="What you changed here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => setConfirmation('accepted')}
        onClose={() => setConfirmation('hidden')}
        // iOS cannot dismiss a modal while the one that it presented is closing.
        onHidden={() => {
          setConfirmation('hidden');
          if (confirmation === 'accepted') onClose();
        }}
      />
    </Sheet>
  );
}
