import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Message, SocketEvent, Ticket } from '@/api';
import type { RootStackParamList } from '@/navigation/types';
import { TicketDetailScreen } from '@/screens/TicketDetailScreen';
import type { AppStore } from '@/store/createAppStore';

import { buildMessage, buildTicket } from './factories';
import { fakeServer } from './fakeServer';
import { finishSheetAnimations } from './fakeTimers';
import { renderWithStore } from './renderWithStore';
import { receiveEvent } from './testStore';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const OWN_REPLY_FIELDS = {
  authorType: 'staff',
  authorId: 'user-1',
  authorName: 'Test Agent',
  deliveryState: 'sent',
} as const;

/** `messages` are oldest first. */
export function serveTicket(fields: Partial<Ticket> = {}, messages: Message[] = [buildMessage()]) {
  fakeServer.respond('GET /tickets/ticket-1', {
    ...buildTicket(fields),
    unread: true,
    lastReadAt: null,
  });
  fakeServer.respond('GET /tickets/ticket-1/messages', {
    items: [...messages].reverse(),
    nextCursor: null,
  });
  fakeServer.respond('GET /tickets/:ticketId/related-tickets', {
    otherStoreCount: 0,
    unresolved: [],
    resolved: [],
  });
}

/** Renders the screen of `ticket-1` and lets its requests settle. Needs fake timers. */
export async function renderTicketDetail(options?: Parameters<typeof renderWithStore>[1]) {
  const result = await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="TicketDetail"
        component={TicketDetailScreen}
        initialParams={{ ticketId: 'ticket-1' }}
        getId={({ params }) => params.ticketId}
      />
    </Stack.Navigator>,
    options,
  );
  await finishSheetAnimations();
  return result;
}

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await finishSheetAnimations();
}

export async function deliverEvent(store: AppStore, event: SocketEvent) {
  await act(async () => receiveEvent(store, event));
  await finishSheetAnimations();
}

export function deliverMessage(store: AppStore, fields: Partial<Message>) {
  const message = buildMessage({ createdAt: '2026-03-02T10:00:00.000Z', ...fields });
  const ticket = buildTicket({ id: message.ticketId });
  return deliverEvent(store, { type: 'message.created', ticket, message });
}
