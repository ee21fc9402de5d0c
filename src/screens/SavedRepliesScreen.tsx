import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SavedReply } from '@/api';
import { SavedReplyEditor } from '@/components/savedReplies/SavedReplyEditor';
import { SavedReplyList } from '@/components/savedReplies/SavedReplyList';
import { SavedReplyViewer } from '@/components/savedReplies/SavedReplyViewer';
import {
  IconButton,
  MAX_OPTIONS_WITHOUT_SEARCH,
  OfflineBanner,
  PullToRefresh,
  Screen,
  ScreenHeader,
  SearchField,
  StateScrollView,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSavedReplies } from '@/hooks/savedReplies/useSavedReplies';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SavedRepliesScreen.styles';

export function SavedRepliesScreen(): ReactElement {
  const styles = useStyles(getStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const replies = useSavedReplies();
  const [opened, setOpened] = useState<{ reply?: SavedReply } | null>(null);
  const createReply = () => setOpened({});
  const clearOpened = () => setOpened(null);
  const isSearchable =
    (replies.totalCount ?? 0) > MAX_OPTIONS_WITHOUT_SEARCH || replies.searchText !== '';

  return (
    <Screen>
      <ScreenHeader
        title="Saved Replies"
        onBack={() => navigation.goBack()}
        trailing={
          <IconButton
            icon={Plus}
            label="New saved reply"
            tone="solid"
            size={40}
            disabled={!replies.isOnline}
            onPress={createReply}
          />
        }
      />
      {!replies.isOnline && (
        <OfflineBanner title="Offline — replies can't be changed" style={styles.pinned} />
      )}
      {isSearchable && (
        <SearchField
          label="Search saved replies"
          value={replies.searchText}
          style={styles.pinned}
          onChangeText={replies.setSearchText}
        />
      )}
      <StateScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        refreshControl={
          <PullToRefresh refreshing={replies.isRefreshing} onRefresh={replies.refresh} />
        }
      >
        <SavedReplyList
          replies={replies}
          onSelect={(reply) => setOpened({ reply })}
          onCreate={createReply}
        />
      </StateScrollView>
      {opened &&
        (opened.reply?.canEdit === false ? (
          <SavedReplyViewer reply={opened.reply} onClosed={clearOpened} />
        ) : (
          <SavedReplyEditor reply={opened.reply} onClosed={clearOpened} />
        ))}
    </Screen>
  );
}
