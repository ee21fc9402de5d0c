import * as fc from 'fast-check';

import { getRequestKey, selectTicketList } from '@/store/slices/inboxSlice';
import { createTestStore, fakeServer } from '@/testing';
import { buildRow } from '@/testing/inbox';

import { TicketListLoader } from './ticketListLoader';

const PAGE_SIZE = 3;
const REQUEST = { sort: 'activity' } as const;

/** Serves tickets 1..ticketCount, all with one timestamp, with keyset paging like the server's. */
function servePagedTickets(ticketCount: number) {
  const sortKeys = new Map(Array.from({ length: ticketCount }, (_, index) => [index + 1, index]));
  const getSortedEntries = () => [...sortKeys].sort(([, a], [, b]) => b - a);

  fakeServer.respond('GET /tickets', ({ query }) => {
    const entries = getSortedEntries().filter(([, key]) => key < Number(query.cursor ?? Infinity));
    const page = entries.slice(0, PAGE_SIZE);
    return {
      items: page.map(([number]) => buildRow(number)),
      nextCursor: entries.length > PAGE_SIZE ? String(page.at(-1)![1]) : null,
    };
  });
  return {
    moveToTop: (number: number) => sortKeys.set(number, Math.max(...sortKeys.values()) + 1),
    getTicketIds: () => getSortedEntries().map(([number]) => `ticket-${number}`),
  };
}

function createLoader() {
  const store = createTestStore();
  const loader = new TicketListLoader(store, REQUEST);
  const deactivate = loader.activate();
  const getList = () => selectTicketList(store.getState(), getRequestKey(REQUEST));
  return { loader, deactivate, getList };
}

it('reloads every page that was loaded', async () => {
  servePagedTickets(9);
  const { loader, getList } = createLoader();
  await loader.reload();
  await loader.loadNextPage();

  await loader.reload();

  expect(getList()?.ticketIds).toHaveLength(6);
});

it('keeps the loaded pages when a reload fails', async () => {
  servePagedTickets(9);
  const { loader, getList } = createLoader();
  await loader.reload();
  fakeServer.failNextRequest('GET /tickets', 500);

  await expect(loader.reload()).rejects.toMatchObject({ status: 500 });

  expect(getList()?.ticketIds).toHaveLength(3);
});

it('stores nothing once it is deactivated', async () => {
  const { loader, deactivate, getList } = createLoader();
  fakeServer.respond('GET /tickets', () => {
    deactivate();
    return { items: [buildRow(1)], nextCursor: null };
  });

  await loader.reload();

  expect(getList()).toBeNull();
});

it('lists no ticket twice and misses none when replies arrive during paging', async () => {
  const ticketCount = 10;
  const step = fc.record({
    repliedNumber: fc.option(fc.integer({ min: 1, max: ticketCount })),
    isAwaited: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const server = servePagedTickets(ticketCount);
      const { loader, getList } = createLoader();
      let lastLoad = loader.reload();

      for (const { repliedNumber, isAwaited } of steps) {
        if (repliedNumber) server.moveToTop(repliedNumber);
        lastLoad = repliedNumber ? loader.reload() : loader.loadNextPage();
        if (isAwaited) await lastLoad;
      }
      do await loader.loadNextPage();
      while (getList()?.nextCursor);

      expect(getList()?.ticketIds).toEqual(server.getTicketIds());
    }),
    { numRuns: 30, seed: 1 },
  );
});
