import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Ticket } from '@/api';
import { buildTicketListItem, fakeServer } from '@/testing';
import { pressControl, renderTicketDetail, serveTicket } from '@/testing/ticketDetail';

jest.useFakeTimers();

function serveStoreNote(storeNote: string) {
  const store = { id: 'store-1', name: 'Test Store', active: true, storeNote };
  fakeServer.respond('GET /stores/store-1', store);
}

async function openStoreCard(fields: Partial<Ticket> = {}) {
  serveTicket(fields);
  serveStoreNote('Two tills.');
  await renderTicketDetail();
  await pressControl(/^Store details/);
}

async function editNote(text: string) {
  await openStoreCard();
  await pressControl('Edit note');
  await fireEvent.changeText(getNoteField(), text);
}

const getNoteField = () => screen.getByLabelText('Note for colleagues');

it.each([
  ['Mail', 'owner@example.com', 'mailto:owner@example.com'],
  ['Call', '+44 20 7946 0958', 'tel:+442079460958'],
])('offers "%s" for the contact %s', async (label, requesterContact, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openStoreCard({ requesterContact });

  await pressControl(label);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it("lists the store's tickets without the open one", async () => {
  const items = [buildTicketListItem(), buildTicketListItem({ id: 'ticket-2', number: 2 })];
  fakeServer.respond('GET /tickets', { items, nextCursor: null });

  await openStoreCard();

  expect(screen.getByRole('button', { name: /#2 ·/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /#1 ·/ })).toBeNull();
});

it('keeps the typed note when saving fails', async () => {
  await editNote('Three tills.');
  fakeServer.failNextRequest('PATCH /stores/store-1', 500);

  await pressControl('Save');

  expect(screen.getByText("Couldn't save the note. Try again.")).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Three tills.');
});

it("adds a colleague's new lines to the typed note on a conflict", async () => {
  await editNote('Three tills.');
  serveStoreNote('Two tills.\nFiber internet.');
  fakeServer.failNextRequest('PATCH /stores/store-1', 409, 'store_note_changed');

  await pressControl('Save');

  expect(getNoteField().props.value).toBe('Three tills.\nFiber internet.');
});

it('refuses a note over the length limit', async () => {
  await editNote('x'.repeat(2001));

  await pressControl('Save');

  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
  expect(fakeServer.getRequests('PATCH /stores/store-1')).toEqual([]);
});
