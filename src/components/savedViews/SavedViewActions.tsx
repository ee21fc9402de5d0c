import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SavedViewActions.styles';

interface SavedViewActionsProps {
  isRevealed: boolean;
  onRename: () => void;
  onDelete: () => void;
}

/** The buttons behind a row. While they are covered, the row's accessibility actions replace them. */
export function SavedViewActions({
  isRevealed,
  onRename,
  onDelete,
}: SavedViewActionsProps): ReactElement {
  const styles = useStyles(getStyles);
  const buttons = [
    { label: 'Rename', icon: Pencil, color: 'onAccent', style: styles.rename, onPress: onRename },
    { label: 'Delete', icon: Trash, color: 'onDanger', style: styles.delete, onPress: onDelete },
  ] as const;

  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {buttons.map(({ label, icon, color, style, onPress }) => (
        <Touchable
          key={label}
          disabled={!isRevealed}
          style={[styles.button, style]}
          onPress={onPress}
        >
          <Icon icon={icon} color={color} size={20} />
          <AppText variant="meta" weight="600" color={color} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
