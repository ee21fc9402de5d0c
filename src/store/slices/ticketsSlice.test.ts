import * as fc from 'fast-check';

import { api } from '@/api';
import { buildTicket, buildTicketListItem, createTestStore, fakeServer } from '@/testing';

import { selectTicketById } from './ticketsSlice';

it('ends at the highest version for any order and repetition of events', () => {
  const versionLists = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1 });
  fc.assert(
    fc.property(versionLists, (versions) => {
      const tickets = versions.map((version) => buildTicket({ version, subject: `v${version}` }));

      const state = createTestStore({ tickets }).getState();

      expect(selectTicketById(state, 'ticket-1')?.subject).toBe(`v${Math.max(...versions)}`);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('keeps the identity of a ticket that a refetch did not change', async () => {
  const store = createTestStore({ tickets: [buildTicket()] });
  const ticket = selectTicketById(store.getState(), 'ticket-1');
  fakeServer.respond('GET /tickets', { items: [buildTicketListItem()], nextCursor: null });

  await store.dispatch(api.endpoints.listTickets.initiate({}));

  expect(selectTicketById(store.getState(), 'ticket-1')).toBe(ticket);
});

it('takes a renamed store from a ticket of the same version', () => {
  const store = createTestStore({
    tickets: [buildTicket(), buildTicket({ storeName: 'Renamed' })],
  });

  expect(selectTicketById(store.getState(), 'ticket-1')?.storeName).toBe('Renamed');
});
