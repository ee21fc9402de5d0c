import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { useAttachmentImage } from '@/hooks/thread/useAttachmentImage';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';

import { getStyles } from './AttachmentImage.styles';
import type { ThreadAttachment } from './threadAttachment';

interface AttachmentImageProps {
  image: ThreadAttachment;
  /** Shows the whole image, with detail to zoom into. Otherwise it is cropped to fill. */
  isZoomable?: boolean;
}

/** Fills its parent with the image, a spinner, or a notice that the image cannot be shown. */
export function AttachmentImage({ image, isZoomable }: AttachmentImageProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const { source, hasError, reload } = useAttachmentImage(image);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedSource, setFailedSource] = useState<ImageSource>();
  const isOnline = useAppSelector(selectIsOnline);
  const isFailed = hasError || (source !== undefined && source === failedSource);

  const reloadIfFailed = useEffectEvent(() => isFailed && reload());
  useEffect(() => {
    if (isOnline) reloadIfFailed();
  }, [isOnline]);

  if (isFailed) {
    return (
      <View style={styles.container}>
        <Icon icon={ImageOff} size={24} />
        <AppText variant="caption" color="textMuted" style={styles.notice}>
          {"Couldn't show this image"}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {!isLoaded && <ActivityIndicator aria-hidden color={palette.textMuted} />}
      {source && (
        <Image
          source={source}
          accessibilityLabel={image.fileName}
          contentFit={isZoomable ? 'contain' : 'cover'}
          style={isZoomable ? styles.zoomableImage : StyleSheet.absoluteFill}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedSource(source)}
        />
      )}
    </View>
  );
}
