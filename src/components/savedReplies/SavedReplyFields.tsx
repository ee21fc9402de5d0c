import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppText, Chip, SegmentedControl, TextField } from '@/components/ui';
import type { SavedReplyForm } from '@/hooks/useSavedReplyForm';
import { useStyles } from '@/hooks/useTheme';
import { PLACEHOLDER_LABELS } from '@/services/savedReplies/placeholders';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { getStyles } from './SavedReplyFields.styles';
import { SCOPE_OPTIONS } from './scopeOptions';

export function SavedReplyFields({ form }: { form: SavedReplyForm }): ReactElement {
  const styles = useStyles(getStyles);
  const isLead = useAppSelector((state) => selectCurrentUser(state)?.role === 'lead');
  const { values, errors, changeValues } = form;
  // Counted from the end, so that it stays after the text that a chip inserts.
  const charactersAfterCursorRef = useRef(0);

  function insertPlaceholder(name: string): void {
    const index = Math.max(values.body.length - charactersAfterCursorRef.current, 0);
    changeValues({ body: `${values.body.slice(0, index)}{${name}}${values.body.slice(index)}` });
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Restart the router"
        value={values.title}
        error={errors?.title}
        onChangeText={(title) => changeValues({ title })}
      />
      <TextField
        multiline
        label="Text"
        placeholder="Hi {requester}, …"
        value={values.body}
        error={errors?.body}
        onChangeText={(body) => changeValues({ body })}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          charactersAfterCursorRef.current = Math.max(values.body.length - selection.end, 0);
        }}
      />
      <View style={styles.field}>
        <AppText variant="meta" weight="600" color="textMuted">
          Filled in for each ticket
        </AppText>
        <View style={styles.chips}>
          {Object.entries(PLACEHOLDER_LABELS).map(([name, label]) => (
            <Chip key={name} icon={Plus} label={label} onPress={() => insertPlaceholder(name)} />
          ))}
        </View>
      </View>
      {isLead && (
        <View style={styles.field}>
          <AppText variant="meta" weight="600" color="textMuted">
            Who can use it
          </AppText>
          <SegmentedControl
            label="Who can use it"
            options={SCOPE_OPTIONS}
            value={values.scope}
            onChange={(scope) => changeValues({ scope })}
          />
        </View>
      )}
    </>
  );
}
