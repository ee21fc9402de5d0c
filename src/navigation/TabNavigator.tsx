import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { AppText, Icon } from '@/components/ui';
import { useUnreadCount } from '@/hooks/inbox/useUnreadCount';
import { useNotificationNavigation } from '@/hooks/notifications/useNotificationNavigation';
import { useStyles } from '@/hooks/useTheme';
import { InboxScreen } from '@/screens/InboxScreen';
import { SavedViewsScreen } from '@/screens/SavedViewsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { getStyles, TAB_BAR_HEIGHT } from './TabNavigator.styles';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} color={focused ? 'accentText' : 'textMuted'} size={24} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="tab" color={focused ? 'accentText' : 'textMuted'} allowFontScaling={false}>
        {title}
      </AppText>
    ),
  };
}

function getBadgeOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) {
    return {};
  }
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: `Inbox, ${unreadCount} unread`,
  };
}

export function TabNavigator(): ReactElement {
  const styles = useStyles(getStyles);
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  useNotificationNavigation();

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
          tabBarBadgeStyle: styles.badge,
        }}
      >
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={{ ...getTabOptions('Inbox', Inbox), ...getBadgeOptions(unreadCount) }}
        />
        <Tab.Screen
          name="SavedViews"
          component={SavedViewsScreen}
          options={getTabOptions('Saved Views', Bookmark)}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={getTabOptions('Settings', Settings)}
        />
      </Tab.Navigator>
      <NotificationPrompt />
    </>
  );
}
