import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedReply } from '@/api';
import { AppText, IconTile, Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { getStyles, ICON_TILE_SIZE } from './SavedReplyRow.styles';

interface SavedReplyRowProps {
  reply: SavedReply;
  onPress: () => void;
}

export function SavedReplyRow({ reply, onPress }: SavedReplyRowProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {reply.scope === 'team' ? (
        <IconTile icon={Users} tone="indigo" size={ICON_TILE_SIZE} />
      ) : (
        <IconTile icon={MessageSquareText} size={ICON_TILE_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {reply.title}
        </AppText>
        <AppText variant="meta" color="textMuted" numberOfLines={2}>
          {reply.body.replace(/\s+/g, ' ')}
        </AppText>
      </View>
    </Touchable>
  );
}
