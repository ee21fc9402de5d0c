import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { resyncRequested } from '@/store/actions';
import { buildMessage, buildTicket, fakeServer, receiveEvent, setOnline } from '@/testing';
import { SEND_ROUTE } from '@/testing/composerDriver';
import { startMessageServer } from '@/testing/fakeMessageServer';
import { getButton, getInput, pressByRole, renderComposer } from '@/testing/renderComposer';

jest.useFakeTimers();

async function getSentFields() {
  await waitFor(() => expect(fakeServer.getRequests(SEND_ROUTE)).toHaveLength(1));
  return fakeServer.getRequests(SEND_ROUTE)[0]?.body;
}

beforeEach(() => void startMessageServer());

it('sends the typed reply and empties the input', async () => {
  await renderComposer();

  await userEvent.type(getInput(), ' Restart it ');
  await pressByRole('Send');

  expect(await getSentFields()).toMatchObject({ kind: 'reply', body: 'Restart it', status: null });
  expect(getInput()).toHaveDisplayValue('');
});

it('sends with the chosen status, and takes the ticket', async () => {
  await renderComposer({ draftBody: 'Restart it' });
  await pressByRole('Send as Pending');
  await pressByRole(/^Also assign to me/, 'checkbox');
  await pressByRole(/^Resolved/, 'radio');

  await pressByRole('Send');

  expect(await getSentFields()).toMatchObject({ status: 'resolved', assignToMe: true });
});

it("does not offer to take a colleague's ticket", async () => {
  await renderComposer({ tickets: [buildTicket({ assigneeId: 'user-2' })] });

  await pressByRole('Send as Pending');

  expect(await screen.findByRole('radio', { name: /^Resolved/ })).toBeOnTheScreen();
  expect(screen.queryByText('Also assign to me')).toBeNull();
});

it('adds a note without the status that was chosen for a reply', async () => {
  await renderComposer({ draftBody: 'They owe us money' });
  await pressByRole('Send as Pending');
  await pressByRole(/^Resolved/, 'radio');

  await pressByRole('Note', 'radio');
  await pressByRole('Add note');

  expect(await getSentFields()).toMatchObject({ kind: 'note', status: null });
});

it('cannot send whitespace', async () => {
  await renderComposer({ draftBody: ' \n ' });

  expect(getButton('Send')).toBeDisabled();
});

it('keeps text past the limit, and says how much to remove', async () => {
  await renderComposer({ draftBody: 'a'.repeat(10_003) });

  expect(screen.getByText('The limit is 10,000 characters. Remove 3.')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
  expect(getInput().props.value).toHaveLength(10_003);
});

it('counts an emoji as one character', async () => {
  await renderComposer({ draftBody: '🙂'.repeat(10_000) });

  expect(getButton('Send')).toBeEnabled();
});

it.each(['Send', 'Improve'])('disables %s offline', async (name) => {
  const { store } = await renderComposer({ draftBody: 'Restart the router' });

  await act(() => setOnline(store, false));

  expect(getButton(name)).toBeDisabled();
});

it('keeps the text and mode when events arrive while typing', async () => {
  const { store } = await renderComposer();
  await pressByRole('Note', 'radio');
  await userEvent.type(getInput('Note'), 'They owe');
  const input = getInput('Note');

  await act(() => {
    const ticket = buildTicket({ version: 2, status: 'resolved', assigneeId: 'user-2' });
    receiveEvent(store, { type: 'message.created', ticket, message: buildMessage() });
    store.dispatch(resyncRequested());
  });

  expect(getInput('Note')).toBe(input);
  expect(input).toHaveDisplayValue('They owe');
});
