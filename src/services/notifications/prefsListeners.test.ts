import { sessionStarted } from '@/store/actions';
import { prefsChanged } from '@/store/slices/notificationsSlice';
import { buildNotificationPrefs, createTestStore, fakeServer } from '@/testing';
import { getTimeZone } from '@/utils/time';

jest.useFakeTimers();

async function startSession() {
  const store = createTestStore();
  store.dispatch(sessionStarted());
  await jest.advanceTimersByTimeAsync(1000);
  return store;
}

it("saves the phone's time zone once when the server holds another", async () => {
  const prefs = buildNotificationPrefs({ timeZone: 'Pacific/Chatham' });
  fakeServer.respond('GET /me/notification-prefs', prefs);
  fakeServer.respond('PUT /me/notification-prefs', prefs);

  await startSession();

  const requests = fakeServer.getRequests('PUT /me/notification-prefs');
  expect(requests.map(({ body }) => body)).toEqual([{ ...prefs, timeZone: getTimeZone() }]);
});

it('keeps the second of two quick changes when the first request is slower', async () => {
  let storedPrefs = buildNotificationPrefs();
  const delaysMs = [500, 10];
  fakeServer.respond('PUT /me/notification-prefs', async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
    return (storedPrefs = body);
  });
  const store = await startSession();

  store.dispatch(prefsChanged({ newTickets: false }));
  store.dispatch(prefsChanged({ assignments: false }));
  await jest.advanceTimersByTimeAsync(1000);

  expect(storedPrefs).toEqual(buildNotificationPrefs({ newTickets: false, assignments: false }));
});
