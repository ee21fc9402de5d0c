import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The caller closes the sheet. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="secondary"
            style={{ flex: 1 }}
            onPress={() => sheetProps.onClose()}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            style={{ flex: 1 }}
            onPress={() => onConfirm()}
          />
        </>
      }
      {...sheetProps}
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}
