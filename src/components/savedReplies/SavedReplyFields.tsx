import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, SegmentedControl, TextField } from '@/components/ui';
import type { SavedReplyForm } from '@/hooks/savedReplies/useSavedReplyForm';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { PlaceholderTextField } from './PlaceholderTextField';
import { getStyles } from './SavedReplyFields.styles';
import { SCOPE_OPTIONS } from './scopeOptions';

export function SavedReplyFields({ form }: { form: SavedReplyForm }): ReactElement {
  const styles = useStyles(getStyles);
  const isLead = useAppSelector((state) => selectCurrentUser(state)?.role === 'lead');
  const { values, errors, changeValues } = form;

  return (
    <>
      <TextField
        label="Title"
        placeholder="Restart the router"
        value={values.title}
        error={errors?.title}
        onChangeText={(title) => changeValues({ title })}
      />
      <PlaceholderTextField
        label="Text"
        placeholder="Hi {requester}, …"
        value={values.body}
        error={errors?.body}
        onChangeText={(body) => changeValues({ body })}
      />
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
