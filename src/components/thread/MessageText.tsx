import { direction as getTextDirection } from 'direction';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { openUrl, splitLinks } from '@/utils/links';

import { getStyles } from './MessageText.styles';

interface MessageTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  linkColor?: ColorName;
  onLinkLongPress?: () => void;
}

/** Text that a person wrote, aligned to its script, with tappable links and phone numbers. */
export function MessageText({
  text,
  linkColor = 'accentText',
  onLinkLongPress,
  style,
  ...textProps
}: MessageTextProps): ReactElement {
  const styles = useStyles(getStyles);
  const { palette } = useTheme();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <AppText style={[getTextDirection(text) === 'rtl' && styles.rightToLeft, style]} {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            style={[styles.link, { color: palette[linkColor] }]}
            onPress={() => openUrl(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}
