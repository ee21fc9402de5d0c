import { api } from '@/api';
import { resyncRequested } from '@/store/actions';
import { selectIsOnline } from '@/store/slices/connectionSlice';
import { createTestStore, fakeServer } from '@/testing';

jest.useFakeTimers();

const listTickets = () => api.endpoints.listTickets.initiate({});

it('goes offline when the server is unreachable', async () => {
  const store = createTestStore();
  fakeServer.setReachable(false);

  await store.dispatch(listTickets());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('stays online when only one request fails', async () => {
  const store = createTestStore();
  fakeServer.dropNextResponse('GET /tickets');

  await store.dispatch(listTickets());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(true);
});

it('repeats a lost query although the server stayed reachable', async () => {
  const store = createTestStore();
  fakeServer.dropNextResponse('GET /tickets');
  await store.dispatch(listTickets());

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeServer.getRequests('GET /tickets')).toHaveLength(2);
});

it('recovers and refetches with no action from the user', async () => {
  const store = createTestStore();
  fakeServer.setReachable(false);
  await store.dispatch(listTickets());
  await jest.advanceTimersByTimeAsync(10_000);

  fakeServer.setReachable(true);
  await jest.advanceTimersByTimeAsync(3000);

  expect(selectIsOnline(store.getState())).toBe(true);
  expect(fakeServer.getRequests('GET /tickets')).toHaveLength(1);
});

it('repeats a query that was already running at the resync', async () => {
  const store = createTestStore();
  void store.dispatch(listTickets());

  store.dispatch(resyncRequested());
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeServer.getRequests('GET /tickets')).toHaveLength(2);
});
