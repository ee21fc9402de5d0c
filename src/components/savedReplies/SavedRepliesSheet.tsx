import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, SearchField, Sheet } from '@/components/ui';
import { useSavedReplies } from '@/hooks/savedReplies/useSavedReplies';
import { playLightHaptic } from '@/utils/haptics';

import { SavedReplyList } from './SavedReplyList';

interface SavedRepliesSheetProps {
  isVisible: boolean;
  /** Fills the placeholders, for the preview and for `onSelect`. */
  formatBody?: (body: string) => string;
  /** The sheet then calls `onClose`. */
  onSelect: (body: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({
  isVisible,
  formatBody,
  onSelect,
  onClose,
}: SavedRepliesSheetProps): ReactElement {
  const navigation = useNavigation();
  const replies = useSavedReplies();
  const hasReplies = Boolean(replies.totalCount);

  function openManagement(): void {
    onClose();
    navigation.navigate('SavedReplies');
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Saved replies"
      isFullHeight={hasReplies}
      headerAction={
        hasReplies && (
          <Button label="Manage" variant="text" size="compact" onPress={openManagement} />
        )
      }
      toolbar={
        hasReplies && (
          <SearchField
            label="Search saved replies"
            value={replies.searchText}
            onChangeText={replies.setSearchText}
          />
        )
      }
      onClose={onClose}
      onHidden={() => replies.setSearchText('')}
    >
      <SavedReplyList
        replies={replies}
        formatBody={formatBody}
        onSelect={({ body }) => {
          // A row can still be tapped while the sheet slides out.
          if (!isVisible) return;
          playLightHaptic();
          onSelect(formatBody?.(body) ?? body);
          onClose();
        }}
        onCreate={openManagement}
      />
    </Sheet>
  );
}
