import { act, screen } from '@testing-library/react-native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TestInstance } from 'test-renderer';

import type { SavedView, Ticket, TicketListItem } from '@/api';
import { InboxScreen } from '@/screens/InboxScreen';
import { EMPTY_FILTER } from '@/services/inbox/ticketFilter';
import type { AppStore } from '@/store/createAppStore';

import { buildTicketListItem } from './factories';
import { fakeServer } from './fakeServer';
import { advanceTime } from './fakeTimers';
import { renderWithStore } from './renderWithStore';
import { receiveEvent } from './testStore';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** A ticket with the id `ticket-<number>` and the subject "Subject <number>". */
export function buildRow(number: number, fields: Partial<TicketListItem> = {}) {
  return buildTicketListItem({
    id: `ticket-${number}`,
    number,
    subject: `Subject ${number}`,
    ...fields,
  });
}

export function buildSavedView(fields: Partial<SavedView> = {}): SavedView {
  return { ...EMPTY_FILTER, id: 'view-1', userId: 'user-1', name: 'Test View', ...fields };
}

export function serveTickets(...items: TicketListItem[]) {
  fakeServer.respond('GET /tickets', { items, nextCursor: null });
}

export function getLastListQuery() {
  return fakeServer.getRequests('GET /tickets').at(-1)?.query;
}

export function getRow(number: number) {
  return screen.getByRole('button', { name: new RegExp(`Subject ${number},`) });
}

function getCellIndex(element: TestInstance): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** Returns the numbers of the displayed tickets. Recycled cells are not in order in the tree. */
export function getListedNumbers(): number[] {
  return screen
    .getAllByText(/^Subject \d+$/)
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map((subject) => parseInt(String(subject.children[0]).replace('Subject ', '')));
}

export function receiveTicket(store: AppStore, ticket: Ticket) {
  return act(async () => receiveEvent(store, { type: 'ticket.created', ticket }));
}

/** Renders the Inbox and lets its first requests settle. Needs fake timers. */
export async function renderInbox(options?: Parameters<typeof renderWithStore>[1]) {
  const result = await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="TicketDetail" component={EmptyScreen} />
    </Stack.Navigator>,
    options,
  );
  await advanceTime(100);
  return result;
}
