import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedView } from '@/api';
import { AppText, Badge, Card, Icon, IconTile, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles, ICON_TILE_SIZE } from './SavedViewRow.styles';
import { getViewIcon } from './viewIcon';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface SavedViewRowProps {
  view: SavedView;
  summary: string;
  isApplied: boolean;
  isEditable: boolean;
  onPress: () => void;
  onShowActions: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedViewRow({
  view,
  summary,
  isApplied,
  isEditable,
  onPress,
  onShowActions,
  onRename,
  onDelete,
}: SavedViewRowProps): ReactElement {
  const styles = useStyles(getStyles);
  const actionHandlers: Record<string, () => void> = { rename: onRename, delete: onDelete };

  return (
    <Card style={[styles.card, isApplied && styles.appliedCard]}>
      <Touchable
        aria-label={`${view.name}, ${summary}${isApplied ? ', applied' : ''}`}
        accessibilityActions={isEditable ? ACCESSIBILITY_ACTIONS : []}
        onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]?.()}
        style={styles.row}
        onPress={onPress}
        onLongPress={isEditable ? onShowActions : undefined}
      >
        <IconTile {...getViewIcon(view)} size={ICON_TILE_SIZE} shape="circle" />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {view.name}
          </AppText>
          <AppText variant="meta" color="textMuted" numberOfLines={2}>
            {summary}
          </AppText>
        </View>
        {isApplied ? <Badge label="Applied" /> : <Icon icon={ChevronRight} size={20} />}
      </Touchable>
    </Card>
  );
}
