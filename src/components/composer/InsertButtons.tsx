import Camera from 'lucide-react-native/icons/camera';
import FileIcon from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';

import type { Ticket } from '@/api';
import { SavedRepliesSheet } from '@/components/savedReplies/SavedRepliesSheet';
import { ConfirmSheet, IconButton, IconTile, OptionSheet, type SheetOption } from '@/components/ui';
import { useFilePicker } from '@/hooks/composer/useFilePicker';
import { useAdapters } from '@/services/adapters';
import type { FileSource } from '@/services/adapters/files';
import { fillPlaceholders } from '@/services/savedReplies/placeholders';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

const MENU_OPTIONS: SheetOption<FileSource | 'savedReply'>[] = [
  { value: 'savedReply', label: 'Saved reply', leading: <IconTile icon={MessageSquareText} /> },
  { value: 'camera', label: 'Camera', leading: <IconTile icon={Camera} tone="indigo" /> },
  { value: 'photos', label: 'Photo library', leading: <IconTile icon={Images} tone="success" /> },
  { value: 'files', label: 'Files', leading: <IconTile icon={FileIcon} tone="warning" /> },
];

interface InsertButtonsProps {
  ticket: Ticket;
  /** An empty input has room for a shortcut to the saved replies. */
  isDraftEmpty: boolean;
  onInsertText: (text: string) => void;
}

export function InsertButtons({
  ticket,
  isDraftEmpty,
  onInsertText,
}: InsertButtonsProps): ReactElement {
  const { notifications } = useAdapters();
  const agentName = useAppSelector((state) => selectCurrentUser(state)?.name ?? '');
  const { pickFiles, isCameraBlocked, dismissCameraNotice } = useFilePicker(ticket.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [areRepliesOpen, setAreRepliesOpen] = useState(false);
  const chosenSourceRef = useRef<FileSource | null>(null);

  function selectMenuOption(value: FileSource | 'savedReply'): void {
    if (value === 'savedReply') setAreRepliesOpen(true);
    else chosenSourceRef.current = value;
  }

  // iOS cannot present a system picker until the menu has left the screen.
  function launchChosenPicker(): void {
    if (chosenSourceRef.current) void pickFiles(chosenSourceRef.current);
    chosenSourceRef.current = null;
  }

  return (
    <>
      {isDraftEmpty && (
        <IconButton
          icon={MessageSquareText}
          label="Saved replies"
          color="textMuted"
          size={20}
          onPress={() => setAreRepliesOpen(true)}
        />
      )}
      <IconButton
        icon={Plus}
        label="Add to message"
        color="textMuted"
        onPress={() => setIsMenuOpen(true)}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title="Add to message"
        optionRole="button"
        options={MENU_OPTIONS}
        selectedValues={[]}
        onSelect={selectMenuOption}
        onClose={() => setIsMenuOpen(false)}
        onHidden={launchChosenPicker}
      />
      <SavedRepliesSheet
        isVisible={areRepliesOpen}
        formatBody={(body) => fillPlaceholders(body, ticket, agentName)}
        onSelect={onInsertText}
        onClose={() => setAreRepliesOpen(false)}
      />
      <ConfirmSheet
        isVisible={isCameraBlocked}
        icon={Camera}
        title="Camera is blocked"
        message="Allow Counterdesk to use the camera in this phone's settings."
        confirmLabel="Open settings"
        onConfirm={() => {
          dismissCameraNotice();
          void notifications.openSystemSettings();
        }}
        onClose={dismissCameraNotice}
      />
    </>
  );
}
