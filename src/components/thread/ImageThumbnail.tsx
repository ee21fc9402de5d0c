import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';

import { AttachmentImage } from './AttachmentImage';
import { getStyles } from './ImageThumbnail.styles';
import type { ThreadAttachment } from './threadAttachment';

interface ImageThumbnailProps {
  image: ThreadAttachment;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function ImageThumbnail({ image, style, onPress }: ImageThumbnailProps): ReactElement {
  const styles = useStyles(getStyles);
  return (
    <Touchable
      aria-label={`View ${image.fileName}`}
      style={[styles.frame, style]}
      onPress={onPress}
    >
      <AttachmentImage image={image} />
    </Touchable>
  );
}
