import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useNestedConfirmation } from '@/hooks/useNestedConfirmation';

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
  const confirmation = useNestedConfirmation(onClose);

  return (
    <Sheet
      isVisible={isVisible && isFocused}
      onClose={hasUnsavedChanges ? confirmation.open : onClose}
      onHidden={() => !isVisible && onHidden?.()}
      {...sheetProps}
    >
      {children}
      <ConfirmSheet
        {...confirmation.sheetProps}
        isVisible={confirmation.sheetProps.isVisible && isFocused}
        title="Discard changes?"
        message="What you changed here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
      />
    </Sheet>
  );
}
