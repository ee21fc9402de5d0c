import Sparkles from 'lucide-react-native/icons/sparkles';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, InlineNotice, Touchable } from '@/components/ui';
import { useAiAvailability } from '@/hooks/composer/useAiAvailability';
import type { AiMode } from '@/hooks/composer/useAiDraft';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useStyles } from '@/hooks/useTheme';
import type { DraftContent } from '@/store/draftMerging';

import { BUTTON_HIT_SLOP, getStyles } from './AiButtons.styles';

const BUTTONS = {
  suggest: { label: 'Suggest', icon: Sparkles, hint: 'Drafts a reply when the box is empty' },
  improve: { label: 'Improve', icon: WandSparkles, hint: 'Rewrites 10 or more characters' },
};

interface AiButtonsProps {
  draft: DraftContent;
  onRequest: (mode: AiMode) => void;
}

export function AiButtons({ draft, onRequest }: AiButtonsProps): ReactElement {
  const styles = useStyles(getStyles);
  const isNarrow = useIsNarrowScreen();
  const { isConfigured, canRequest } = useAiAvailability(draft);

  if (!isConfigured) {
    return (
      <View style={styles.unavailable}>
        <InlineNotice icon={Sparkles} text="AI drafts aren't set up" />
      </View>
    );
  }

  const modes: AiMode[] = draft.kind === 'note' ? ['improve'] : ['suggest', 'improve'];
  return (
    <View style={styles.buttons}>
      {modes.map((mode) => {
        const { label, icon, hint } = BUTTONS[mode];
        const color = canRequest[mode] ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={mode}
            accessibilityHint={hint}
            disabled={!canRequest[mode]}
            hitSlop={BUTTON_HIT_SLOP}
            style={[styles.button, canRequest[mode] && styles.enabledButton]}
            onPress={() => onRequest(mode)}
          >
            {!isNarrow && <Icon icon={icon} color={color} size={16} />}
            <AppText variant="snippet" weight="600" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
