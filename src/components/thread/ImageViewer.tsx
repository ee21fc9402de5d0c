import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import type { Attachment } from '@/api';
import { AppText, IconButton, ToastHost } from '@/components/ui';
import { useOpenAttachment } from '@/hooks/thread/useOpenAttachment';
import { ColorSchemeContext, useStyles } from '@/hooks/useTheme';

import { AttachmentImage } from './AttachmentImage';
import { getStyles } from './ImageViewer.styles';
import { isStoredAttachment, type ThreadAttachment } from './threadAttachment';

interface ImageViewerProps {
  images: ThreadAttachment[];
  initialIndex: number;
  onClose: () => void;
}

function ShareButton({ image }: { image: Attachment }): ReactElement {
  const { openAttachment, isOpening } = useOpenAttachment(image);
  return (
    <IconButton
      icon={Share}
      label="Share"
      color="text"
      disabled={isOpening}
      onPress={() => openAttachment()}
    />
  );
}

function ViewerContent({ images, initialIndex, onClose }: ImageViewerProps): ReactElement {
  const styles = useStyles(getStyles);
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const currentImage = images[index];

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <StatusBar style="light" />
      <Gallery
        data={images}
        initialIndex={initialIndex}
        windowSize={3}
        tapOnEdgeToItem={false}
        keyExtractor={(image) => image.id}
        renderItem={(image) => (
          <View style={{ width, height }}>
            <AttachmentImage image={image} isZoomable />
          </View>
        )}
        onIndexChange={setIndex}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      <View style={[styles.toolbar, { paddingTop: top }]}>
        <IconButton icon={X} label="Close" color="text" onPress={onClose} />
        <View style={styles.titles}>
          <AppText weight="600" numberOfLines={1} ellipsizeMode="middle">
            {currentImage?.fileName}
          </AppText>
          {images.length > 1 && (
            <AppText variant="caption">
              {index + 1} of {images.length}
            </AppText>
          )}
        </View>
        {currentImage && isStoredAttachment(currentImage) && <ShareButton image={currentImage} />}
      </View>
    </GestureHandlerRootView>
  );
}

/** Shows a message's images full screen: pinch or double-tap zooms, and a swipe pages. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  // A modal would cover the screen that a notification tap navigates to.
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isFocused}
      aria-label="Image viewer"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <ColorSchemeContext value="dark">
        <ViewerContent {...props} />
        <ToastHost />
      </ColorSchemeContext>
    </Modal>
  );
}
