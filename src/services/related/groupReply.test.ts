import { buildMessage, buildTicket } from '@/testing';

import {
  describeRelatedTickets,
  findRevealedName,
  getCommonStatuses,
  getSelectableTickets,
} from './groupReply';

const ticket = buildTicket();
const message = buildMessage();

it('describes similar tickets of the same store without counting a store', () => {
  const unresolved = [{ ticket, newestMessage: message }];

  expect(describeRelatedTickets({ otherStoreCount: 0, unresolved, resolved: [] })).toBe(
    '1 similar ticket from this store',
  );
});

it('describes resolved tickets when none is unresolved', () => {
  const resolved = [{ ticket, resolvingReply: message }];

  expect(describeRelatedTickets({ otherStoreCount: 0, unresolved: [], resolved })).toBe(
    '1 similar ticket was resolved',
  );
});

it('keeps a ticked ticket selectable after it leaves the related list', () => {
  expect(getSelectableTickets([], [{ ticket, lastSeenMessage: message }])).toEqual([
    { ticket, newestMessage: message },
  ]);
});

it('offers only the statuses that every ticket allows', () => {
  const resolvedTicket = buildTicket({ allowedStatuses: ['open', 'resolved', 'closed'] });

  expect(getCommonStatuses([resolvedTicket, ticket])).toEqual(['open', 'resolved']);
});

it.each([
  ['Cards work again at north store.', 'North Store'],
  ['Hello Second, cards work again.', 'Second'],
  ['Hello {requester}, wait ten seconds at {store}.', undefined],
])('finds in "%s" the name %s', (body, expectedName) => {
  const otherTicket = buildTicket({ storeName: 'North Store', requesterName: 'Second Owner' });

  expect(findRevealedName(body, [ticket, otherTicket])).toBe(expectedName);
});
