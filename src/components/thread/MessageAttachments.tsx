import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { isImage } from '@/utils/files';

import { FileCard } from './FileCard';
import { ImageThumbnail } from './ImageThumbnail';
import { ImageViewer } from './ImageViewer';
import { getStyles } from './MessageAttachments.styles';
import { isDamagedAttachment, type ThreadAttachment } from './threadAttachment';

function isViewableImage(attachment: ThreadAttachment): boolean {
  return isImage(attachment.contentType) && !isDamagedAttachment(attachment);
}

export function MessageAttachments({
  attachments,
}: {
  attachments: ThreadAttachment[];
}): ReactElement {
  const styles = useStyles(getStyles);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const images = attachments.filter(isViewableImage);
  const files = attachments.filter((attachment) => !isViewableImage(attachment));

  return (
    <>
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image, index) => (
            <ImageThumbnail
              key={image.id}
              image={image}
              style={images.length === 1 ? styles.singleImage : styles.gridImage}
              onPress={() => setViewerIndex(index)}
            />
          ))}
        </View>
      )}
      {files.map((file) => (
        <FileCard key={file.id} file={file} style={styles.file} />
      ))}
      {viewerIndex !== null && (
        <ImageViewer
          images={images}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
