import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { refetchThread } from '@/services/thread/refetchThread';
import { resyncRequested } from '@/store/actions';
import { selectDrafts } from '@/store/slices/draftsSlice';
import { fakeServer, setOnline } from '@/testing';
import {
  createComposerDriver,
  launchComposer,
  SAVE_DRAFT_ROUTE,
  SEND_ROUTE,
} from '@/testing/composerDriver';
import { type MessageServer, startMessageServer } from '@/testing/fakeMessageServer';

import { moveToComposer } from './editUnsentMessage';
import { sendHeldMessage } from './submitMessage';

const SEED = 20_260_302;
const RUN_COUNT = 60;
const TICKET_IDS = ['ticket-1', 'ticket-2'];
const REQUEST_TIMEOUT_MS = 15_000;

/** Every typed word is unique. A moved word may be both in a draft and in a stored message. */
type Model = { typedWords: string[]; movedWords: Set<string> };
type System = {
  server: MessageServer;
  app: Awaited<ReturnType<typeof launchComposer>>;
  latencyMs: number;
};
type Step = (model: Model, system: System, ticketId: string) => unknown;

const splitWords = (texts: { body: string }[]) => texts.flatMap(({ body }) => body.split(/\s+/));
const getLocalDrafts = ({ app }: System) => Object.values(selectDrafts(app.store.getState()));

/** Skips a message held for an id conflict, because sending it repeats its text on purpose. */
const findUnsent = ({ app }: System, ticketId: string) =>
  app
    .getUnsent()
    .find((item) => item.ticketId === ticketId && !item.errorMessage?.includes('already sent'));

const STEPS: Record<string, Step> = {
  type(model, { app }, ticketId) {
    const composer = createComposerDriver(app.store, ticketId);
    const word = `word${model.typedWords.length}.`;
    model.typedWords.push(word);
    composer.type(`${composer.getDraft().body} ${word}`);
  },
  send(_model, { app }, ticketId) {
    void createComposerDriver(app.store, ticketId).send(`message-${ticketId.at(-1)}`);
  },
  retry(_model, system, ticketId) {
    const message = findUnsent(system, ticketId);
    if (message) void system.app.store.dispatch(sendHeldMessage(message.clientMessageId));
  },
  edit(model, system, ticketId) {
    const message = findUnsent(system, ticketId);
    if (!message) return;
    splitWords([message]).forEach((word) => model.movedWords.add(word));
    system.app.store.dispatch(moveToComposer(message.clientMessageId));
  },
  async restart(_model, system) {
    await system.app.quit();
    system.app = await launchComposer();
  },
  switchToNote: (_model, { app }, id) => createComposerDriver(app.store, id).setKind('note'),
  receiveReply: (_model, { server }, ticketId) => server.addMessage({ ticketId }),
  openThread: (_model, { app }, ticketId) => void app.store.dispatch(refetchThread(ticketId)),
  loseSendResponse: () => fakeServer.dropNextResponse(SEND_ROUTE),
  loseSaveResponse: () => fakeServer.dropNextResponse(SAVE_DRAFT_ROUTE),
  failSend: () => fakeServer.failNextRequest(SEND_ROUTE, 503),
  delayNextWrite: (_model, system) => (system.latencyMs = 2000),
  delayNextWritePastTimeout: (_model, system) => (system.latencyMs = REQUEST_TIMEOUT_MS + 3000),
  goOffline: (_model, { app }) => setOnline(app.store, false),
  goOnline: (_model, { app }) => setOnline(app.store, true),
  waitOneSecond: () => jest.advanceTimersByTimeAsync(1000),
  waitForTimeout: () => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
};
const STEP_WEIGHTS: Record<string, number> = { type: 6, send: 4, retry: 2, edit: 2, goOnline: 2 };

function expectEachWordOnce(model: Model, system: System) {
  const storedWords = splitWords(system.server.getStaffMessages());
  const draftWords = splitWords(getLocalDrafts(system));
  const localWords = [...draftWords, ...splitWords(system.app.getUnsent())];
  const findWords = (predicate: (word: string) => boolean) => model.typedWords.filter(predicate);
  const isRepeated = (words: string[], word: string) =>
    words.indexOf(word) !== words.lastIndexOf(word);

  expect({
    lost: findWords((word) => !storedWords.includes(word) && !localWords.includes(word)),
    sentTwice: findWords((word) => isRepeated(storedWords, word)),
    duplicated: findWords((word) => isRepeated(localWords, word)),
    restored: findWords(
      (word) =>
        storedWords.includes(word) && draftWords.includes(word) && !model.movedWords.has(word),
    ),
  }).toEqual({ lost: [], sentTwice: [], duplicated: [], restored: [] });
}

function buildCommand(name: string, ticketId: string): fc.AsyncCommand<Model, System> {
  return {
    check: () => true,
    toString: () => `${name}(${ticketId})`,
    async run(model, system) {
      await STEPS[name]!(model, system, ticketId);
      await jest.advanceTimersByTimeAsync(10);
      expectEachWordOnce(model, system);
    },
  };
}

async function startSystem(): Promise<System> {
  fakeServer.reset();
  await AsyncStorage.clear();
  const server = startMessageServer();
  TICKET_IDS.forEach((ticketId) => server.addMessage({ ticketId }));
  const system = { server, app: await launchComposer(), latencyMs: 0 };

  const writeHandlers = { [SEND_ROUTE]: server.sendMessage, [SAVE_DRAFT_ROUTE]: server.saveDraft };
  for (const [route, handleWrite] of Object.entries(writeHandlers)) {
    fakeServer.respond(route, async ({ pathParams, body }) => {
      const { latencyMs } = system;
      system.latencyMs = 0;
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      return handleWrite(pathParams.ticketId!, body);
    });
  }
  return system;
}

async function settleSystem(system: System) {
  setOnline(system.app.store, true);
  system.app.store.dispatch(resyncRequested());
  await jest.advanceTimersByTimeAsync(4 * REQUEST_TIMEOUT_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps every typed word in a draft or in exactly one message', async () => {
  const commandArbitraries = Object.keys(STEPS).flatMap((name) =>
    Array.from({ length: STEP_WEIGHTS[name] ?? 1 }, () =>
      fc.constantFrom(...TICKET_IDS).map((ticketId) => buildCommand(name, ticketId)),
    ),
  );
  const sequences = fc.commands(commandArbitraries, { maxCommands: 80, size: 'max' });

  const property = fc.asyncProperty(sequences, async (commands) => {
    const model: Model = { typedWords: [], movedWords: new Set() };
    const system = await startSystem();
    try {
      await fc.asyncModelRun(() => ({ model, real: system }), commands);
      await settleSystem(system);

      expectEachWordOnce(model, system);
      const listWords = (drafts: { body: string }[]) => splitWords(drafts).filter(Boolean).sort();
      expect(listWords(system.server.listDrafts())).toEqual(listWords(getLocalDrafts(system)));
    } finally {
      await system.app.quit();
      jest.clearAllTimers();
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 300_000);
