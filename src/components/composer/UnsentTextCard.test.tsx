import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pullDrafts } from '@/services/draftSync/draftRequests';
import { groupReplyEdited } from '@/store/slices/groupReplyDraftsSlice';
import { buildTicket, createTestStore, fakeServer, renderWithStore } from '@/testing';
import { createComposerDriver, SEND_ROUTE } from '@/testing/composerDriver';
import { pressByRole } from '@/testing/renderComposer';

import { UnsentTextCard } from './UnsentTextCard';

jest.useFakeTimers();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

it('copies the failed message and the draft of a ticket that is gone', async () => {
  const composer = createComposerDriver(createTestStore({ tickets: [buildTicket()] }));
  fakeServer.failNextRequest(SEND_ROUTE, 404, 'not_found');
  composer.type('Restart it');
  await composer.send();
  composer.type('Then wait');
  await renderWithStore(<UnsentTextCard ticketId="ticket-1" />, { store: composer.store });

  await pressByRole('Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Restart it\n\nThen wait');
});

it('shows a synced draft that the server no longer lists', async () => {
  const store = createTestStore();
  const draft = { ticketId: 'ticket-1', body: 'Restart it', updatedAt: '2026-03-02T09:00:00.000Z' };
  for (const items of [[draft], []]) {
    fakeServer.respond('GET /drafts', { items });
    await store.dispatch(pullDrafts());
  }

  await renderWithStore(<UnsentTextCard ticketId="ticket-1" />, { store });

  expect(screen.getByText('Restart it')).toBeOnTheScreen();
});

it('shows a reply to several tickets that was started from this one', async () => {
  const store = createTestStore();
  store.dispatch(groupReplyEdited({ ticketId: 'ticket-1', body: 'The outage is over' }));

  await renderWithStore(<UnsentTextCard ticketId="ticket-1" />, { store });

  expect(screen.getByText('The outage is over')).toBeOnTheScreen();
});
