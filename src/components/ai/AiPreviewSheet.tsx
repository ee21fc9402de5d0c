import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  InlineNotice,
  SectionLabel,
  Sheet,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { useAiAvailability } from '@/hooks/composer/useAiAvailability';
import type { AiMode, AiRequest } from '@/hooks/composer/useAiDraft';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './AiPreviewSheet.styles';

const SKELETON_WIDTHS = ['32%', '96%', '88%', '54%'] as const;

interface AiPreviewSheetProps {
  request: AiRequest;
  onUse: () => void;
  onRetry: (mode: AiMode) => void;
  /** Also cancels a request that is still loading. */
  onClose: () => void;
}

export function AiPreviewSheet({
  request: { mode, source, state, result },
  onUse,
  onRetry,
  onClose,
}: AiPreviewSheetProps): ReactElement {
  const styles = useStyles(getStyles);
  const { canRequest } = useAiAvailability(source);

  const footer = result ? (
    <>
      <Button label="Discard" variant="secondary" style={styles.button} onPress={onClose} />
      <Button
        label="Retry"
        icon={RefreshCw}
        variant="secondary"
        disabled={!canRequest[mode]}
        style={styles.button}
        onPress={() => onRetry(mode)}
      />
      <Button label="Use" icon={Check} style={styles.useButton} onPress={onUse} />
    </>
  ) : (
    <Button label="Cancel" variant="secondary" style={styles.button} onPress={onClose} />
  );

  return (
    <Sheet
      isVisible={state === 'loading' || state === 'ready'}
      icon={mode === 'suggest' ? Sparkles : WandSparkles}
      title={`${mode === 'suggest' ? 'Suggested' : 'Improved'} ${source.kind}`}
      subtitle={result ? 'AI draft. Check it before you send.' : 'Writing a draft…'}
      footer={footer}
      onClose={onClose}
    >
      {mode === 'improve' && (
        <View style={styles.section}>
          <SectionLabel>Your text</SectionLabel>
          <View style={styles.quote}>
            <AppText color="textMuted" numberOfLines={4}>
              {source.body}
            </AppText>
          </View>
        </View>
      )}
      <View style={styles.section}>
        <SectionLabel color="accentText">Draft</SectionLabel>
        {result ? (
          <View style={styles.draft}>
            <AppText variant="input" selectable>
              {result.text}
            </AppText>
          </View>
        ) : (
          <SkeletonGroup label="Writing a draft" style={styles.draft}>
            {SKELETON_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} style={styles.skeletonLine} />
            ))}
          </SkeletonGroup>
        )}
        {result && result.unverifiedTerms.length > 0 && (
          <InlineNotice
            icon={TriangleAlert}
            color="warning"
            text={`Check these, as they aren't in the thread or your text: ${result.unverifiedTerms.join(', ')}`}
          />
        )}
        <InlineNotice icon={Lock} text="Internal notes in the thread were left out." />
      </View>
    </Sheet>
  );
}
