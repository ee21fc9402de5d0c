import { screen, userEvent } from '@testing-library/react-native';

import { CameraPermissionError } from '@/services/adapters/files';
import { buildPickedFile, createMockFiles, fakeServer } from '@/testing';
import { startMessageServer } from '@/testing/fakeMessageServer';
import { getInput, pressByRole, renderComposer } from '@/testing/renderComposer';

jest.useFakeTimers();

const buildReply = (title: string, body: string) => ({ id: title, title, body, scope: 'team' });

async function chooseMenuOption(name: string) {
  await pressByRole('Add to message');
  await pressByRole(name);
}

beforeEach(() => {
  startMessageServer();
  fakeServer.respond('GET /saved-replies', {
    items: [buildReply('Greeting', 'Hi {requester}!'), buildReply('Goodbye', 'All the best')],
  });
});

it('adds a filled saved reply after the typed text', async () => {
  await renderComposer({ draftBody: 'It is fixed.' });
  await chooseMenuOption('Saved reply');

  await userEvent.press(await screen.findByText('Greeting'));

  expect(getInput().props.value).toBe('It is fixed.\n\nHi Test Owner!');
});

it('finds a saved reply by its text', async () => {
  await renderComposer();
  await pressByRole('Saved replies');

  await userEvent.type(await screen.findByLabelText('Search saved replies'), 'BEST');

  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(screen.queryByText('Greeting')).toBeNull();
});

it("deletes the app's copy of a removed file", async () => {
  const files = createMockFiles([buildPickedFile()]);
  await renderComposer({ adapters: { files } });
  await chooseMenuOption('Files');

  await userEvent.press(await screen.findByLabelText('Remove manual.pdf'));

  expect(screen.queryByText('manual.pdf')).toBeNull();
  expect(files.deleteCopy).toHaveBeenCalledTimes(1);
});

it('offers the settings when the camera is blocked', async () => {
  const files = createMockFiles();
  files.pickFiles.mockRejectedValue(new CameraPermissionError());
  await renderComposer({ adapters: { files } });

  await chooseMenuOption('Camera');

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});
