import { setStringAsync } from 'expo-clipboard';

import { buildTicket, createTestStore, fakeServer, renderWithStore } from '@/testing';
import { createComposerDriver, SEND_ROUTE } from '@/testing/composerDriver';
import { pressByRole } from '@/testing/renderComposer';

import { UnsentTextCard } from './UnsentTextCard';

jest.mock('expo-clipboard');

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
