import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderWithStore } from '@/testing';
import { pressByRole } from '@/testing/renderComposer';

import { SavedRepliesScreen } from './SavedRepliesScreen';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const REPLY = { id: 'reply-1', title: 'Greeting', body: 'Hi ', scope: 'personal', canEdit: true };

function renderScreen(items: object[] = [REPLY]) {
  fakeServer.respond('GET /saved-replies', { items });
  return renderWithStore(
    <Stack.Navigator>
      <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
    </Stack.Navigator>,
  );
}

it('loads the replies on a retry after a failure', async () => {
  fakeServer.failNextRequest('GET /saved-replies', 500);
  await renderScreen();

  await pressByRole('Try again');

  expect(await screen.findByText('Greeting')).toBeOnTheScreen();
});

it('names the missing fields of a new reply', async () => {
  await renderScreen([]);
  await pressByRole('Add a reply');

  await pressByRole('Save');

  expect(screen.getByText('Give the reply a title.')).toBeOnTheScreen();
  expect(screen.getByText('Write the reply.')).toBeOnTheScreen();
});

it('saves a placeholder that a chip inserted', async () => {
  fakeServer.respond('PUT /saved-replies/reply-1', REPLY);
  await renderScreen();
  await pressByRole(/^Greeting/);

  await pressByRole('Requester');
  await pressByRole('Save');

  await waitFor(() =>
    expect(fakeServer.getRequests('PUT /saved-replies/reply-1')).toMatchObject([
      { body: { title: 'Greeting', body: 'Hi {requester}', scope: 'personal' } },
    ]),
  );
});

it('keeps the edit when the save fails', async () => {
  fakeServer.failNextRequest('PUT /saved-replies/reply-1', 503);
  await renderScreen();
  await pressByRole(/^Greeting/);
  await userEvent.type(await screen.findByLabelText('Title'), 's');

  await pressByRole('Save');

  expect(await screen.findByText("Couldn't save the reply. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Greetings');
});

it('asks before closing with an unsaved edit', async () => {
  await renderScreen();
  await pressByRole(/^Greeting/);
  await userEvent.type(await screen.findByLabelText('Title'), 's');

  await pressByRole('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('does not offer the team scope to an agent', async () => {
  await renderScreen();

  await pressByRole('New saved reply');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Team' })).toBeNull();
});

it('shows a team reply to an agent without an editor', async () => {
  await renderScreen([{ ...REPLY, scope: 'team', canEdit: false }]);

  await pressByRole(/^Greeting/);

  expect(await screen.findByText('Only leads can change it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
