import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import { nestedModals } from '@/hooks/useModalQueue';
import { navigationRef } from '@/navigation/navigationRef';
import { startNotifications } from '@/services/notifications/startNotifications';
import { sessionEnded } from '@/store/actions';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn, signedIn } from '@/store/slices/sessionSlice';
import { buildUser, createMockNotifications, createTestStore, renderWithStore } from '@/testing';

import { useNotificationNavigation } from './useNotificationNavigation';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const EmptyScreen = () => null;

function Tabs() {
  useNotificationNavigation();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Inbox" component={EmptyScreen} />
      <Tab.Screen name="Settings" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

function Navigator() {
  return (
    <Stack.Navigator>
      {useAppSelector(selectIsSignedIn) ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="TicketDetail" component={EmptyScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={EmptyScreen} />
      )}
    </Stack.Navigator>
  );
}

async function launchApp({ isSignedIn = true, launchTicketId = '' } = {}) {
  const notifications = createMockNotifications();
  const store = createTestStore({
    user: isSignedIn ? buildUser() : null,
    adapters: { notifications },
  });
  store.dispatch(startNotifications());
  const reportTap = notifications.addTapListener.mock.lastCall[0];
  if (launchTicketId) reportTap(launchTicketId);
  await renderWithStore(<Navigator />, { store });
  return {
    store,
    tapNotification: (ticketId: string) => act(async () => reportTap(ticketId)),
    shouldShowPush: notifications.setForegroundFilter.mock.lastCall[0],
  };
}

async function expectTicketAboveInbox(ticketId: string) {
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TicketDetail',
    params: { ticketId },
  });
  await act(async () => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute()?.name).toBe('Inbox');
}

it('opens the ticket of the tap that launched the app', async () => {
  await launchApp({ launchTicketId: 'A' });

  await expectTicketAboveInbox('A');
});

it('opens the ticket above the Inbox when another tab was showing', async () => {
  const { tapNotification } = await launchApp();
  await act(async () => navigationRef.navigate('Tabs', { screen: 'Settings' }));

  await tapNotification('A');

  await expectTicketAboveInbox('A');
});

it('replaces another open ticket', async () => {
  const { tapNotification } = await launchApp({ launchTicketId: 'A' });

  await tapNotification('B');

  await expectTicketAboveInbox('B');
});

it('opens the ticket after Sign-in when the user was signed out', async () => {
  const { store } = await launchApp({ isSignedIn: false, launchTicketId: 'A' });

  await act(async () => store.dispatch(signedIn(buildUser())));

  await expectTicketAboveInbox('A');
});

it('returns to the ticket after Sign-in when the session turns out to have expired', async () => {
  const { store } = await launchApp({ launchTicketId: 'A' });
  await act(async () => store.dispatch(sessionEnded('expired')));

  await act(async () => store.dispatch(signedIn(buildUser())));

  await expectTicketAboveInbox('A');
});

it('shows a banner for every ticket but the one on screen', async () => {
  const { shouldShowPush } = await launchApp({ launchTicketId: 'A' });

  expect(['A', 'B', null].filter(shouldShowPush)).toEqual(['B', null]);
});

it('closes a nested modal, and navigates only once it has left', async () => {
  const close = jest.fn();
  const removeModal = nestedModals.enqueue({ id: 'picker', close });
  const { tapNotification } = await launchApp();

  await tapNotification('A');
  expect(close).toHaveBeenCalledTimes(1);
  expect(navigationRef.getCurrentRoute()?.name).toBe('Inbox');

  await act(async () => removeModal());
  await expectTicketAboveInbox('A');
});
