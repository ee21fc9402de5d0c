import type { ReactElement } from 'react';

import { type ColorName, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const HIT_SLOP = (SIZES.touchTarget - TYPOGRAPHY.meta.lineHeight) / 2;

interface TextButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

/** One line of text high, with a full-size touch target around it. */
export function TextButton({
  label,
  color = 'accentText',
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable hitSlop={HIT_SLOP} style={{ paddingHorizontal: SPACING.xs }} onPress={onPress}>
      <AppText variant="meta" weight="700" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
