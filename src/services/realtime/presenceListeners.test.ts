import type { AppStore } from '@/store/createAppStore';
import { type Activity, selectViewers } from '@/store/slices/presenceSlice';
import { createTestStore, receiveEvent } from '@/testing';

jest.useFakeTimers();

const colleague = { ticketId: 'ticket-1', userId: 'user-2', userName: 'Test Lead' };

function receivePresence(store: AppStore, activity: Activity | 'left') {
  receiveEvent(store, { type: 'presence.changed', ...colleague, activity });
}

it('expires a viewer after 40 seconds of silence', async () => {
  const store = createTestStore();
  receivePresence(store, 'viewing');

  await jest.advanceTimersByTimeAsync(40_001);

  expect(selectViewers(store.getState(), 'ticket-1')).toEqual([]);
});

it('keeps a viewer who repeats their presence', async () => {
  const store = createTestStore();
  receivePresence(store, 'viewing');
  await jest.advanceTimersByTimeAsync(30_000);

  receivePresence(store, 'replying');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(selectViewers(store.getState(), 'ticket-1')).toEqual([
    { ...colleague, activity: 'replying' },
  ]);
});

it('removes a viewer who left', () => {
  const store = createTestStore();
  receivePresence(store, 'viewing');

  receivePresence(store, 'left');

  expect(selectViewers(store.getState(), 'ticket-1')).toEqual([]);
});
