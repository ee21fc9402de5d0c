import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { Attachment, Message } from '@/api';
import { navigationRef } from '@/navigation/navigationRef';
import { buildMessage, fakeServer } from '@/testing';
import {
  OWN_REPLY_FIELDS,
  pressControl,
  renderTicketDetail,
  serveTicket,
} from '@/testing/ticketDetail';

jest.useFakeTimers();
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const FILE: Attachment = {
  id: 'attachment-1',
  fileName: 'manual.pdf',
  contentType: 'application/pdf',
  sizeBytes: 2048,
  isDamaged: false,
};

function renderMessage(fields: Partial<Message>) {
  serveTicket({}, [buildMessage(fields)]);
  return renderTicketDetail();
}

it.each<[string, Partial<Message>]>([
  ['Internal note', { authorType: 'staff', kind: 'note' }],
  ['Auto-reply', { isAutoReply: true }],
  ['AI-assisted', { ...OWN_REPLY_FIELDS, aiAssisted: true }],
  ['Queued', { ...OWN_REPLY_FIELDS, deliveryState: 'queued' }],
  ['Sent', OWN_REPLY_FIELDS],
  ['Mailbox full', { ...OWN_REPLY_FIELDS, deliveryState: 'failed', deliveryError: 'Mailbox full' }],
])('labels a message "%s"', async (label, fields) => {
  await renderMessage(fields);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('queues a failed delivery again on a tap', async () => {
  const queuedReply = buildMessage({ ...OWN_REPLY_FIELDS, version: 2, deliveryState: 'queued' });
  fakeServer.respond('POST /messages/message-1/retry', queuedReply);
  await renderMessage({ ...OWN_REPLY_FIELDS, deliveryState: 'failed' });

  await pressControl('Failed — tap to retry');

  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('opens the earlier ticket from a follow-up notice', async () => {
  const body = 'Follow-up to #7';
  await renderMessage({ authorType: 'system', body, linkedTicketId: 'ticket-7' });

  await pressControl(/Follow-up to #7/, 'link');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ ticketId: 'ticket-7' });
});

it('copies the text on a long press', async () => {
  await renderMessage({ body: 'Error 91' });

  await fireEvent(screen.getByText('Error 91'), 'longPress');

  expect(setStringAsync).toHaveBeenCalledWith('Error 91');
});

it('dials a phone number in the text', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderMessage({ body: 'Call +44 20 7946 0958 today.' });

  await pressControl('+44 20 7946 0958', 'link');

  expect(openURL).toHaveBeenCalledWith('tel:+442079460958');
});

it('aligns right-to-left text to the right', async () => {
  await renderMessage({ body: 'الطابعة لا تعمل' });

  expect(screen.getByText('الطابعة لا تعمل')).toHaveStyle({ textAlign: 'right' });
});

it('shows a very long full text a page at a time', async () => {
  const text = `${'word '.repeat(5000)}The end.`;
  fakeServer.respond('GET /messages/message-1/full-text', { text });
  await renderMessage({ hiddenTextKind: 'truncated' });
  await pressControl('Show full text');
  expect(screen.queryByText(/The end\.$/)).toBeNull();

  await pressControl('Show more');

  expect(screen.getByText(/The end\.$/)).toBeOnTheScreen();
});

it('opens a file on a tap', async () => {
  const { adapters } = await renderMessage({ attachments: [FILE] });

  await pressControl(/manual\.pdf/);

  expect(adapters.files.openFile).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'attachment-1' }),
  );
});

it('explains a damaged photo instead of offering it', async () => {
  const photo = { ...FILE, fileName: 'till.jpg', contentType: 'image/jpeg', isDamaged: true };

  await renderMessage({ attachments: [photo] });

  expect(screen.getByText('Damaged: see original mail')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /till\.jpg/ })).toBeNull();
});
