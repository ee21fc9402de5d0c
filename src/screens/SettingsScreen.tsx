import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { OfflineBanner, Screen, ScreenHeader, SettingsGroup, SettingsRow } from '@/components/ui';
import { useStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

import { getStyles } from './SettingsScreen.styles';

export function SettingsScreen(): ReactElement | null {
  const styles = useStyles(getStyles);
  const navigation = useNavigation();
  const user = useAppSelector(selectCurrentUser);
  const isOnline = useAppSelector(selectIsOnline);
  if (!user) return null;

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      {!isOnline && (
        <OfflineBanner title="Offline — reconnect to change alerts" style={styles.banner} />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileCard user={user} />
        <NotificationSettings isOnline={isOnline} isPushConfigured={user.features.push} />
        <SettingsSection title="Replies">
          <SettingsGroup>
            <SettingsRow
              icon={MessageSquareText}
              label="Saved replies"
              onPress={() => navigation.navigate('SavedReplies')}
            />
          </SettingsGroup>
        </SettingsSection>
        <AppearanceSection />
        <SignOutButton />
      </ScrollView>
    </Screen>
  );
}
