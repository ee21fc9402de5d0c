import { act, screen, userEvent } from '@testing-library/react-native';

import { buildUser, fakeServer } from '@/testing';
import { startMessageServer } from '@/testing/fakeMessageServer';
import { getButton, getInput, pressByRole, renderComposer } from '@/testing/renderComposer';

const IMPROVE_ROUTE = 'POST /ai/improve';
const OWN_TEXT = 'restart the router';
const AI_TEXT = 'Please restart the router.';
const ERROR_TITLE = "Couldn't generate a draft";

const advanceTime = (timeMs: number) => act(() => jest.advanceTimersByTimeAsync(timeMs));

async function improveOwnText() {
  const composer = await renderComposer({ draftBody: OWN_TEXT });
  await pressByRole('Improve');
  return composer;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 2, 9, 0, 0) });
  startMessageServer();
  fakeServer.respond(IMPROVE_ROUTE, { text: AI_TEXT, unverifiedTerms: [] });
});
afterEach(() => jest.useRealTimers());

it.each([
  ['', 'Suggest', 'Improve'],
  ['ten chars.', 'Improve', 'Suggest'],
])('with the text "%s", enables %s and disables %s', async (draftBody, enabled, disabled) => {
  await renderComposer({ draftBody });

  expect(getButton(enabled)).toBeEnabled();
  expect(getButton(disabled)).toBeDisabled();
});

it('disables Improve below ten characters', async () => {
  await renderComposer({ draftBody: 'nine char ' });

  expect(getButton('Improve')).toBeDisabled();
});

it('says so when the server has no model', async () => {
  await renderComposer({ user: buildUser({ features: { push: true, ai: false } }) });

  expect(screen.getByText("AI drafts aren't set up")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Suggest' })).toBeNull();
});

it('leaves the text alone on Discard', async () => {
  const composer = await improveOwnText();

  await pressByRole('Discard');

  expect(composer.getDraft()).toMatchObject({ body: OWN_TEXT, aiAssisted: false });
});

it('replaces the preview on Retry', async () => {
  await improveOwnText();
  await screen.findByText(AI_TEXT);
  fakeServer.respond(IMPROVE_ROUTE, { text: 'Kindly restart it.', unverifiedTerms: [] });

  await pressByRole('Retry');

  expect(await screen.findByText('Kindly restart it.')).toBeOnTheScreen();
});

it('restores the text on Undo', async () => {
  const composer = await improveOwnText();
  await pressByRole('Use');

  await pressByRole('Undo');

  expect(composer.getDraft()).toMatchObject({ body: OWN_TEXT, aiAssisted: false });
});

it('stays AI-assisted through an edit, which ends Undo', async () => {
  const composer = await improveOwnText();
  await pressByRole('Use');

  await userEvent.type(getInput(), '!');

  expect(composer.getDraft()).toMatchObject({ body: `${AI_TEXT}!`, aiAssisted: true });
  expect(screen.queryByText('Undo')).toBeNull();
});

it('is no longer AI-assisted once the text is cleared', async () => {
  const composer = await improveOwnText();
  await pressByRole('Use');

  await userEvent.clear(getInput());

  expect(composer.getDraft().aiAssisted).toBe(false);
});

it('keeps the text when Improve fails', async () => {
  fakeServer.failNextRequest(IMPROVE_ROUTE, 503, 'ai_unavailable');

  await improveOwnText();

  expect(await screen.findByText(ERROR_TITLE)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue(OWN_TEXT);
});

it('says when to try again after the hourly limit', async () => {
  fakeServer.failNextRequest(IMPROVE_ROUTE, 429, 'rate_limited', { retryAfterSeconds: 690 });

  await improveOwnText();

  expect(await screen.findByText(/Try again at 0?9:12/)).toBeOnTheScreen();
});

describe('when the server does not answer', () => {
  beforeEach(async () => {
    fakeServer.respond(IMPROVE_ROUTE, () => new Promise(() => {}));
    await improveOwnText();
  });

  it('fails after 20 seconds', async () => {
    await advanceTime(19_000);
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();

    await advanceTime(1000);
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });

  it('shows no error after Cancel', async () => {
    await pressByRole('Cancel');
    await advanceTime(20_000);

    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });
});
