import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, IconButton, IconTile, Touchable } from '@/components/ui';
import { useAttachmentImage } from '@/hooks/thread/useAttachmentImage';
import { useStyles } from '@/hooks/useTheme';
import type { OutgoingAttachment } from '@/services/adapters/files';
import { uploadAttachment } from '@/services/attachments/uploadAttachment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUpload } from '@/store/slices/uploadsSlice';
import { formatFileSize, isImage } from '@/utils/files';

import { getStyles, PREVIEW_SIZE } from './AttachmentTrayItem.styles';

interface AttachmentTrayItemProps {
  attachment: OutgoingAttachment;
  onRemove: () => void;
}

export function AttachmentTrayItem({
  attachment,
  onRemove,
}: AttachmentTrayItemProps): ReactElement {
  const styles = useStyles(getStyles);
  const dispatch = useAppDispatch();
  const upload = useAppSelector((state) => selectUpload(state, attachment.id));
  const { source } = useAttachmentImage(attachment);
  const { fileName, contentType, sizeBytes } = attachment;
  const percent = upload?.state === 'uploading' ? Math.round(upload.progress * 100) : null;

  const renderTexts = (detail: string, color: 'danger' | 'textMuted') => (
    <View style={styles.texts}>
      <AppText variant="meta" weight="600" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </AppText>
      <AppText variant="caption" color={color} numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.item, upload?.state === 'failed' && styles.failedItem]}>
      {upload?.state === 'failed' ? (
        <Touchable
          aria-label={`Retry uploading ${fileName}`}
          style={styles.summary}
          onPress={() => void dispatch(uploadAttachment(attachment))}
        >
          <IconTile icon={RefreshCw} tone="danger" size={PREVIEW_SIZE} />
          {renderTexts('Tap to retry', 'danger')}
        </Touchable>
      ) : (
        <View style={styles.summary}>
          {isImage(contentType) ? (
            <Image source={source} accessibilityLabel={fileName} style={styles.thumbnail} />
          ) : (
            <IconTile icon={FileText} size={PREVIEW_SIZE} />
          )}
          {renderTexts(
            percent === null ? formatFileSize(sizeBytes) : `Uploading ${percent}%`,
            'textMuted',
          )}
        </View>
      )}
      <IconButton
        icon={X}
        label={`Remove ${fileName}`}
        color="textMuted"
        size={18}
        onPress={onRemove}
      />
      {percent !== null && <View style={[styles.progressBar, { width: `${percent}%` }]} />}
    </View>
  );
}
