import { act, screen } from '@testing-library/react-native';

import type { TicketListItem } from '@/api';
import { submitMessage } from '@/services/sending/submitMessage';
import { draftEdited } from '@/store/slices/draftsSlice';
import { fakeServer, renderWithStore } from '@/testing';
import { advanceTime } from '@/testing/fakeTimers';
import { buildRow } from '@/testing/inbox';

import { TicketRow } from './TicketRow';

const NOW = '2026-03-02T10:00:00.000Z';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(new Date(NOW)));

function buildElement(ticketId: string, passage?: TicketListItem['passage']) {
  return (
    <TicketRow
      ticketId={ticketId}
      passage={passage ?? undefined}
      searchQuery={passage?.match}
      isInserted={false}
      onOpen={jest.fn()}
      onAction={jest.fn()}
      onSwipingChange={jest.fn()}
    />
  );
}

function renderRow(fields: Partial<TicketListItem>) {
  return renderWithStore(buildElement('ticket-1', fields.passage), {
    tickets: [buildRow(1, fields)],
  });
}

it('reads as one sentence', async () => {
  await renderRow({ priority: 'urgent', assigneeId: 'user-2', assigneeName: 'Test Lead' });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Unread, Subject 1, from Test Owner at Test Store, Open, Urgent priority, ' +
      'assigned to Test Lead, last message an hour ago, It shows a red light.',
  );
});

it("has no unread dot when the last message is the user's own", async () => {
  await renderRow({ lastAuthorId: 'user-1' });

  expect(screen.queryByTestId('unread-dot')).toBeNull();
});

it('marks a snippet that is a note', async () => {
  await renderRow({ lastMessageKind: 'note' });

  expect(screen.getByText('Note · It shows a red light.')).toBeVisible();
});

it('marks a reply that was not delivered', async () => {
  await renderRow({ hasFailedDelivery: true });

  expect(screen.getByText('Not delivered · It shows a red light.')).toBeVisible();
});

it('marks a ticket with a draft', async () => {
  const { store } = await renderRow({});

  await act(async () => store.dispatch(draftEdited({ ticketId: 'ticket-1', body: 'Restart it' })));

  expect(screen.getByText('Draft')).toBeVisible();
});

it('marks a ticket with a message that failed to send', async () => {
  fakeServer.failNextRequest('POST /tickets/:ticketId/messages', 422);
  const { store } = await renderRow({});

  await act(async () =>
    store.dispatch(submitMessage({ ticketId: 'ticket-1', kind: 'reply', body: 'Restart it' })),
  );

  expect(await screen.findByText('Not sent · It shows a red light.')).toBeVisible();
});

it('sets the match of a search passage apart', async () => {
  await renderRow({ passage: { before: 'Error ', match: 'E42', after: ' again' } });

  expect(screen.getByText('E42')).toHaveStyle({ fontWeight: '700' });
});

it('sets a match in the subject apart', async () => {
  await renderRow({
    subject: 'Till (2) is frozen',
    passage: { before: '', match: 'till (2', after: '' },
  });

  expect(screen.getByText('Till (2')).toHaveStyle({ fontWeight: '700' });
});

it('shows one time when the wait began with the last message', async () => {
  await renderRow({ waitingSince: '2026-03-02T09:00:00.000Z' });

  expect(screen.getAllByText('1h')).toHaveLength(1);
});

it('shows the wait beside the time of a later message', async () => {
  await renderRow({ waitingSince: '2026-03-02T07:00:00.000Z' });

  expect(screen.getByText('3h')).toBeVisible();
  expect(screen.getByText('1h')).toBeVisible();
});

it('advances its time when a minute passes', async () => {
  await renderRow({ lastMessageAt: '2026-03-02T09:58:00.000Z' });

  await advanceTime(60_000);

  expect(screen.getByText('3m')).toBeVisible();
});

it('shows the time of the new ticket when it is recycled', async () => {
  const tickets = [
    buildRow(1, { lastMessageAt: '2026-03-02T09:58:00.000Z' }),
    buildRow(2, { lastMessageAt: '2026-03-02T05:00:00.000Z' }),
  ];
  const { rerender } = await renderWithStore(buildElement('ticket-1'), { tickets });

  await rerender(buildElement('ticket-2'));

  expect(screen.getByText('5h')).toBeVisible();
});

it('becomes overdue when the threshold passes', async () => {
  await renderRow({
    waitingSince: '2026-03-02T09:46:00.000Z',
    overdueAt: '2026-03-02T10:01:00.000Z',
  });
  expect(screen.getByRole('button')).not.toHaveAccessibleName(/overdue/);

  await advanceTime(60_000);

  expect(screen.getByRole('button')).toHaveAccessibleName(/waiting 15 minutes, overdue/);
});
