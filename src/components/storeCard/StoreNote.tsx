import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MessageText } from '@/components/thread/MessageText';
import { AppText, Button, Card, SectionLabel, SheetPlaceholder } from '@/components/ui';
import type { useStoreNote } from '@/hooks/ticket/useStoreNote';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { getStyles } from './StoreCard.styles';

export function StoreNote({ note }: { note: ReturnType<typeof useStoreNote> }): ReactElement {
  const styles = useStyles(getStyles);
  const isOnline = useAppSelector(selectIsOnline);
  const text = note.store?.storeNote;

  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <SectionLabel>Store note</SectionLabel>
        {text !== undefined && (
          <Button
            label={text ? 'Edit note' : 'Add note'}
            variant="text"
            size="compact"
            disabled={!isOnline}
            onPress={note.startEdit}
          />
        )}
      </View>
      {text === undefined && (
        <SheetPlaceholder contentName="the store note" query={note.query} rowCount={1} />
      )}
      {text === '' && (
        <AppText variant="snippet" color="textMuted">
          Keep the till model, the internet provider or who to call here.
        </AppText>
      )}
      {text ? (
        <Card style={[styles.card, styles.noteCard]}>
          <MessageText selectable text={text} />
        </Card>
      ) : null}
    </View>
  );
}
