import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Attachment } from '@/api';
import { AppText, Card, IconTile, Touchable } from '@/components/ui';
import { useOpenAttachment } from '@/hooks/thread/useOpenAttachment';
import { useStyles } from '@/hooks/useTheme';
import { formatFileSize } from '@/utils/files';

import { getStyles } from './FileCard.styles';
import { isDamagedAttachment, isStoredAttachment, type ThreadAttachment } from './threadAttachment';

interface FileSummaryProps {
  file: ThreadAttachment;
  isOpening?: boolean;
}

function FileSummary({ file, isOpening }: FileSummaryProps): ReactElement {
  const styles = useStyles(getStyles);
  const isDamaged = isDamagedAttachment(file);
  const description = isDamaged ? 'Damaged: see original mail' : formatFileSize(file.sizeBytes);
  return (
    <View style={styles.summary}>
      <IconTile icon={isDamaged ? FileX : FileText} tone={isDamaged ? 'warning' : 'accent'} />
      <View style={styles.texts}>
        <AppText variant="snippet" weight="600" numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </AppText>
        <AppText variant="caption" color={isDamaged ? 'warning' : 'textMuted'}>
          {isOpening ? 'Opening…' : description}
        </AppText>
      </View>
    </View>
  );
}

function StoredFile({ file }: { file: Attachment }): ReactElement {
  const { openAttachment, isOpening } = useOpenAttachment(file);
  return (
    <Touchable
      accessibilityHint="Opens or shares the file"
      disabled={isOpening}
      onPress={() => openAttachment()}
    >
      <FileSummary file={file} isOpening={isOpening} />
    </Touchable>
  );
}

interface FileCardProps {
  file: ThreadAttachment;
  style: StyleProp<ViewStyle>;
}

export function FileCard({ file, style }: FileCardProps): ReactElement {
  return (
    <Card style={style}>
      {isStoredAttachment(file) && !file.isDamaged ? (
        <StoredFile file={file} />
      ) : (
        <FileSummary file={file} />
      )}
    </Card>
  );
}
