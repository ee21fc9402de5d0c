import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/signIn/BrandMark';
import { SignInHint } from '@/components/signIn/SignInHint';
import { AppText, Button, Screen } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSignIn } from '@/hooks/session/useSignIn';
import { useStyles } from '@/hooks/useTheme';

import { getStyles } from './SignInScreen.styles';

export function SignInScreen(): ReactElement {
  const styles = useStyles(getStyles);
  const { bottom } = useSafeAreaInsets();
  const { isOnline, isSigningIn, notice, signIn } = useSignIn();

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
      >
        <View style={styles.brand}>
          <BrandMark />
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            Counterdesk
          </AppText>
          <AppText variant="input" color="textMuted" style={styles.centeredText}>
            {'Every store’s support requests,\nin one live inbox.'}
          </AppText>
        </View>
        <View style={styles.actions}>
          <SignInHint notice={notice} />
          <Button label="Sign in" disabled={!isOnline} isLoading={isSigningIn} onPress={signIn} />
        </View>
        <AppText variant="meta" color="textMuted" style={styles.centeredText}>
          Staff only. Opens in your browser.
        </AppText>
      </ScrollView>
    </Screen>
  );
}
