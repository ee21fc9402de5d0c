import { screen, userEvent } from '@testing-library/react-native';

import { Composer } from '@/components/composer/Composer';

import { createComposerDriver } from './composerDriver';
import { buildTicket } from './factories';
import { renderWithStore } from './renderWithStore';
import { createTestStore, type TestStoreOptions } from './testStore';

export async function renderComposer(options: TestStoreOptions & { draftBody?: string } = {}) {
  const store = createTestStore({ tickets: [buildTicket()], ...options });
  const composer = createComposerDriver(store);
  if (options.draftBody) composer.type(options.draftBody);
  await renderWithStore(<Composer ticketId="ticket-1" lastSeenMessageId="message-1" />, { store });
  return composer;
}

export const getInput = (name: 'Reply' | 'Note' = 'Reply') =>
  screen.getAllByLabelText(name).find((element) => element.type === 'TextInput')!;

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export async function pressByRole(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
