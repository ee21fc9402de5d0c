import { act, screen, userEvent } from '@testing-library/react-native';

import { appStateChanged } from '@/store/slices/connectionSlice';
import { draftEdited } from '@/store/slices/draftsSlice';
import { selectIsSignedIn } from '@/store/slices/sessionSlice';
import {
  buildNotificationPrefs,
  buildUser,
  createMockNotifications,
  fakeServer,
  renderWithStore,
  setOnline,
  type TestStoreOptions,
} from '@/testing';

import { SettingsScreen } from './SettingsScreen';

jest.useFakeTimers();

const getSwitch = (name: string) => screen.getByRole('switch', { name });
const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

async function renderSettings(options?: TestStoreOptions) {
  const result = await renderWithStore(<SettingsScreen />, options);
  await screen.findByRole('switch', { name: 'New tickets' });
  return result;
}

beforeEach(() => {
  let prefs = buildNotificationPrefs();
  fakeServer.respond('GET /me/notification-prefs', () => prefs);
  fakeServer.respond('PUT /me/notification-prefs', ({ body }) => (prefs = body));
});

it('collapses a list of more than 8 stores', async () => {
  const stores = [...'ABCDEFGHI'].map((id) => ({ id, name: `Store ${id}`, active: true }));
  await renderSettings({ user: buildUser({ stores }) });
  expect(screen.queryByText('Store I')).toBeNull();

  await pressButton('Show all 9 stores');

  expect(screen.getByText('Store I')).toBeVisible();
});

it('saves 22:00 to 07:00 when quiet hours are turned on', async () => {
  await renderSettings();

  await userEvent.press(getSwitch('Pause alerts'));

  expect(fakeServer.getRequests('PUT /me/notification-prefs')[0]?.body).toEqual(
    buildNotificationPrefs({ quietStart: '22:00', quietEnd: '07:00' }),
  );
});

it('takes a toggle back and says so when the save fails', async () => {
  fakeServer.failNextRequest('PUT /me/notification-prefs', 503);
  await renderSettings();

  await userEvent.press(getSwitch('New tickets'));

  expect(await screen.findByText("Couldn't save the setting. Try again.")).toBeOnTheScreen();
  expect(getSwitch('New tickets')).toBeChecked();
});

it('disables the toggles while offline', async () => {
  const { store } = await renderSettings();

  await act(async () => setOnline(store, false));

  expect(getSwitch('New tickets')).toBeDisabled();
});

it('loads the settings on "Try again" after a failure', async () => {
  fakeServer.failNextRequest('GET /me/notification-prefs', 500);
  await renderWithStore(<SettingsScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('switch', { name: 'New tickets' })).toBeVisible();
});

it('removes the blocked banner when the user returns with permission granted', async () => {
  const notifications = createMockNotifications();
  notifications.getPermission.mockResolvedValueOnce('denied');
  const { store } = await renderSettings({ adapters: { notifications } });
  const enterForeground = () =>
    act(async () => store.dispatch(appStateChanged({ isForeground: true })));
  await enterForeground();
  await pressButton('Open settings');

  await enterForeground();

  expect(notifications.openSystemSettings).toHaveBeenCalled();
  expect(screen.queryByText('Notifications are blocked on this phone.')).toBeNull();
});

it('says why a test alert was not sent', async () => {
  fakeServer.respond('POST /me/test-alert', { outcome: 'relay_unreachable', detail: '' });
  await renderSettings();

  await pressButton('Send a test alert');

  expect(await screen.findByText(/alert service isn't answering/)).toBeVisible();
});

it('asks before a sign-out that would delete unsynced text', async () => {
  const { store } = await renderSettings();
  await act(async () => {
    setOnline(store, false);
    store.dispatch(draftEdited({ ticketId: 'ticket-1', body: 'Restart the router' }));
  });

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out and lose unsent text?')).toBeOnTheScreen();
  expect(selectIsSignedIn(store.getState())).toBe(true);
});
