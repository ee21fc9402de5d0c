import type { Message } from '@/api';
import { buildMessage } from '@/testing';

import { buildThreadRows } from './threadRows';

const OWN_FIELDS = { authorType: 'staff', authorId: 'user-1' } as const;

function getLocalTime(day: number, hour: number): string {
  return new Date(2026, 2, day, hour).toISOString();
}

/** Unless `createdAt` is given, the messages are written at 1:00, 2:00 and so on of one day. */
function getRowTypes(messageFields: Partial<Message>[], lastReadAt: string | null) {
  const messages = messageFields.map((fields, index) =>
    buildMessage({ sequenceNumber: index + 1, createdAt: getLocalTime(2, index + 1), ...fields }),
  );
  return buildThreadRows({ messages, unsentMessages: [], userId: 'user-1', lastReadAt }).map(
    ({ type }) => type,
  );
}

it('starts each local day with a separator', () => {
  const times = [getLocalTime(2, 0), getLocalTime(2, 23), getLocalTime(3, 0)];

  expect(
    getRowTypes(
      times.map((createdAt) => ({ createdAt })),
      null,
    ),
  ).toEqual(['day', 'message', 'message', 'day', 'message']);
});

it('puts the unread marker before the first message after the read mark', () => {
  expect(getRowTypes([{}, {}, {}], getLocalTime(2, 1))).toEqual([
    'day',
    'message',
    'unreadMarker',
    'message',
    'message',
  ]);
});

it('has no unread marker when the whole thread is unread', () => {
  expect(getRowTypes([{}, {}], null)).not.toContain('unreadMarker');
});

it('has no unread marker for a system message', () => {
  const rowTypes = getRowTypes([{}, { authorType: 'system' }], getLocalTime(2, 1));

  expect(rowTypes).not.toContain('unreadMarker');
});

it('drops the unread marker once the user has answered', () => {
  expect(getRowTypes([{}, {}, OWN_FIELDS], getLocalTime(2, 1))).not.toContain('unreadMarker');
});
