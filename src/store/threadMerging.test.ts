import { buildMessage } from '@/testing/factories';

import { mergeMessages, mergeNewestPage, mergeOlderPage, type Thread } from './threadMerging';

const buildMessages = (numbers: number[]) =>
  numbers.map((sequenceNumber) => buildMessage({ sequenceNumber }));
const buildThread = (numbers: number[], nextCursor: string | null): Thread => ({
  messages: buildMessages(numbers),
  nextCursor,
  isLoaded: true,
});
const buildPage = (numbers: number[], nextCursor: string | null) => ({
  items: buildMessages(numbers),
  nextCursor,
});

it('does not let a late response undo a delivery state', () => {
  const sentMessage = buildMessage({ version: 2, deliveryState: 'sent' });
  const queuedMessage = buildMessage({ version: 1, deliveryState: 'queued' });

  expect(mergeMessages([sentMessage], [queuedMessage])).toEqual([sentMessage]);
});

it('keeps older pages that join the newest page', () => {
  const thread = mergeNewestPage(buildThread([3, 4], 'before-3'), buildPage([6, 5], 'before-5'));

  expect(thread).toEqual(buildThread([3, 4, 5, 6], 'before-3'));
});

it('restarts from the newest page when messages are missing before it', () => {
  const thread = mergeNewestPage(buildThread([1, 2, 6], null), buildPage([6, 5], 'before-5'));

  expect(thread).toEqual(buildThread([5, 6], 'before-5'));
});

it('restarts from the newest page when the stored thread was cut without a cursor', () => {
  const thread = mergeNewestPage(buildThread([3, 4], null), buildPage([5, 4], 'before-4'));

  expect(thread).toEqual(buildThread([4, 5], 'before-4'));
});

it('keeps a message whose event overtook the page', () => {
  const thread = mergeNewestPage(buildThread([3], null), buildPage([2, 1], null));

  expect(thread).toEqual(buildThread([1, 2, 3], null));
});

it('adds an older page and takes its cursor', () => {
  const thread = mergeOlderPage(buildThread([3], 'before-3'), buildPage([2, 1], null), 'before-3');

  expect(thread).toEqual(buildThread([1, 2, 3], null));
});

it('ignores an older page that would leave a gap', () => {
  const thread = mergeOlderPage(buildThread([9], 'before-9'), buildPage([2, 1], null), 'before-3');

  expect(thread).toEqual(buildThread([9], 'before-9'));
});
