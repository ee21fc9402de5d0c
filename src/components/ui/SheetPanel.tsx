import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useDragToDismiss } from '@/hooks/useDragToDismiss';
import { useStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { getStyles } from './SheetPanel.styles';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Called by the close button, the backdrop, a downward drag and Android's Back. */
  onClose: () => void;
  /** Sits before the close button. */
  headerAction?: ReactNode;
  /** Pinned between the header and the scrolling body. */
  toolbar?: ReactNode;
  /** Pinned below the scrolling body, and laid out as a row. */
  footer?: ReactNode;
  /** Keeps the full height, so that a list does not resize while it is searched. */
  isFullHeight?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  icon,
  onClose,
  headerAction,
  toolbar,
  footer,
  isFullHeight,
  contentStyle,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const { translateY, panHandlers } = useDragToDismiss(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            {icon && <IconTile icon={icon} size={40} />}
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="sheetTitle"
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="meta"
                  color="textMuted"
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.5}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {headerAction}
            <IconButton icon={X} label="Close" tone="neutral" size={32} onPress={() => onClose()} />
          </View>
        </View>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
