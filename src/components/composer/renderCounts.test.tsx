import { fireEvent } from '@testing-library/react-native';

import { MessageBubble } from '@/components/thread/MessageBubble';
import { getInput } from '@/testing/renderComposer';
import { renderTicketDetail, serveTicket } from '@/testing/ticketDetail';

jest.mock('@/components/thread/MessageBubble', () => ({ MessageBubble: jest.fn(() => null) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('re-renders no message for a keystroke', async () => {
  serveTicket();
  await renderTicketDetail();
  expect(MessageBubble).toHaveBeenCalled();
  jest.mocked(MessageBubble).mockClear();

  await fireEvent.changeText(getInput(), 'R');
  await fireEvent.changeText(getInput(), 'Re');

  expect(getInput()).toHaveDisplayValue('Re');
  expect(MessageBubble).not.toHaveBeenCalled();
});
