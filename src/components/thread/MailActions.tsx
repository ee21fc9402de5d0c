import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Attachment, Message } from '@/api';
import { IconLabel, Touchable } from '@/components/ui';
import { useOpenAttachment } from '@/hooks/thread/useOpenAttachment';
import { useStyles } from '@/hooks/useTheme';

import { LABEL_HIT_SLOP } from './DeliveryLabel.styles';
import { FullTextSheet } from './FullTextSheet';
import { getStyles } from './MailActions.styles';

const HIDDEN_TEXT_LABELS = {
  quoted: { icon: Quote, label: 'Show quoted text' },
  truncated: { icon: FileText, label: 'Show full text' },
};

function OriginalMailButton({ mail }: { mail: Attachment }): ReactElement {
  const { openAttachment, isOpening } = useOpenAttachment(mail);
  return (
    <Touchable hitSlop={LABEL_HIT_SLOP} disabled={isOpening} onPress={() => openAttachment()}>
      <IconLabel icon={Mail} label={isOpening ? 'Opening…' : 'Original mail'} weight="500" />
    </Touchable>
  );
}

/** Leads to the parts of a mail that its bubble leaves out. */
export function MailActions({ message }: { message: Message }): ReactElement | null {
  const styles = useStyles(getStyles);
  const [isFullTextVisible, setIsFullTextVisible] = useState(false);
  const { hiddenTextKind, originalMail } = message;
  if (!hiddenTextKind && !originalMail) return null;

  return (
    <View style={styles.actions}>
      {hiddenTextKind && (
        <>
          <Touchable hitSlop={LABEL_HIT_SLOP} onPress={() => setIsFullTextVisible(true)}>
            <IconLabel {...HIDDEN_TEXT_LABELS[hiddenTextKind]} color="accentText" weight="600" />
          </Touchable>
          <FullTextSheet
            message={message}
            isVisible={isFullTextVisible}
            onClose={() => setIsFullTextVisible(false)}
          />
        </>
      )}
      {originalMail && <OriginalMailButton mail={originalMail} />}
    </View>
  );
}
