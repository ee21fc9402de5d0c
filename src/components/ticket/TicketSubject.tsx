import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui';
import { copyText } from '@/utils/clipboard';

import { MAX_HEADER_FONT_SCALE } from './TicketHeader.styles';

const COLLAPSED_LINE_COUNT = 2;

/** A tap shows the rest of a long subject, and a long press copies it. */
export function TicketSubject({ subject }: { subject: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setIsExpanded(!isExpanded)}
      onLongPress={() => copyText(subject)}
    >
      <AppText
        role="heading"
        variant="subject"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {subject}
      </AppText>
    </Pressable>
  );
}
