import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';

import {
  AppText,
  Banner,
  Button,
  FormSheet,
  OptionSheet,
  SettingsGroup,
  SettingsRow,
  TextField,
} from '@/components/ui';
import { useTicketEditForm } from '@/hooks/ticket/useTicketEditForm';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { RequesterSheet } from './RequesterSheet';
import type { TicketSheetProps } from './ticketSheetProps';

export function EditTicketSheet({ ticket, isVisible, onClose }: TicketSheetProps): ReactElement {
  const form = useTicketEditForm(ticket, onClose);
  const isOnline = useAppSelector(selectIsOnline);
  const stores = useAppSelector(selectCurrentUser)?.stores ?? [];
  const [visiblePicker, setVisiblePicker] = useState<'store' | 'requester' | null>(null);

  function selectStore(storeId: string): void {
    const store = stores.find(({ id }) => id === storeId);
    if (store && storeId !== form.store.id) form.setStore(store);
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={`Edit #${ticket.number}`}
      hasUnsavedChanges={form.hasChanges}
      footer={
        <Button
          label={isOnline ? 'Save' : 'Reconnect to save'}
          disabled={!isOnline || !form.hasChanges || form.subjectError !== null}
          isLoading={form.isSaving}
          style={{ flex: 1 }}
          onPress={form.saveEdits}
        />
      }
      onClose={onClose}
      onHidden={form.resetEdits}
    >
      <TextField
        label="Subject"
        value={form.subject}
        error={form.subjectError}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ minHeight: 72 }}
        onChangeText={form.setSubject}
      />
      <SettingsGroup>
        <SettingsRow
          icon={Store}
          label="Store"
          description={form.store.name}
          onPress={() => setVisiblePicker('store')}
        />
        <SettingsRow
          icon={User}
          label="Requester"
          description={form.requester.name}
          onPress={() => setVisiblePicker('requester')}
        />
      </SettingsGroup>
      <Banner
        icon={Send}
        tone={form.isRequesterChanged ? 'warning' : 'neutral'}
        title={`Replies ${form.isRequesterChanged ? 'will go' : 'go'} to ${form.requester.name}`}
        description={form.requester.contact}
      />
      {form.isStoreChanged && (
        <AppText variant="meta" color="textMuted">
          Only staff who support {form.store.name} will see this ticket. If its assignee is not one
          of them, it becomes unassigned.
        </AppText>
      )}
      <OptionSheet
        isVisible={visiblePicker === 'store'}
        title="Store"
        options={stores.map(({ id, name, active }) => ({
          value: id,
          label: name,
          description: active ? undefined : 'Inactive',
        }))}
        selectedValues={[form.store.id]}
        onSelect={selectStore}
        onClose={() => setVisiblePicker(null)}
      />
      <RequesterSheet
        isVisible={visiblePicker === 'requester'}
        store={form.store}
        selectedId={form.requester.id}
        onSelect={form.setRequester}
        onClose={() => setVisiblePicker(null)}
      />
    </FormSheet>
  );
}
