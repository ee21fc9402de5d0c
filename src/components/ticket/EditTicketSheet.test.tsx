import { fireEvent, screen } from '@testing-library/react-native';

import { buildTicket, buildUser, fakeServer } from '@/testing';
import { pressControl, renderTicketDetail, serveTicket } from '@/testing/ticketDetail';

jest.useFakeTimers();

const STORES = [
  { id: 'store-1', name: 'Test Store', active: true },
  { id: 'store-2', name: 'Other Store', active: true },
];
const CUSTOMER = {
  id: 'requester-2',
  storeId: 'store-1',
  name: 'Test Customer',
  kind: 'customer',
  contact: 'customer@example.com',
};

beforeEach(async () => {
  serveTicket();
  fakeServer.respond('GET /stores/store-1/requesters', { items: [CUSTOMER] });
  fakeServer.respond('PATCH /tickets/ticket-1', buildTicket({ version: 2 }));
  await renderTicketDetail({ user: buildUser({ stores: STORES }) });
  await pressControl('Edit ticket');
});

const typeSubject = (text: string) => fireEvent.changeText(screen.getByLabelText('Subject'), text);
const getPatchBody = () => fakeServer.getRequests('PATCH /tickets/ticket-1')[0]?.body;

async function chooseCustomer() {
  await pressControl(/^Requester/);
  await pressControl(/Test Customer/, 'radio');
}

it('sends only the changed field', async () => {
  await typeSubject(' Printer has no power ');

  await pressControl('Save');

  expect(getPatchBody()).toEqual({ subject: 'Printer has no power' });
});

it.each([
  ['  ', 'Enter a subject.'],
  ['x'.repeat(201), 'Use 200 characters or fewer.'],
])('refuses an invalid subject (%#)', async (subject, expectedError) => {
  await typeSubject(subject);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the typed subject when saving fails', async () => {
  fakeServer.failNextRequest('PATCH /tickets/ticket-1', 500);
  await typeSubject('Printer has no power');

  await pressControl('Save');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Printer has no power');
});

it('closes with unsaved changes only after a confirmation', async () => {
  await typeSubject('Printer has no power');
  await pressControl('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();

  await pressControl('Discard');

  expect(screen.queryByText('Edit #1')).toBeNull();
});

it('says who will get replies after a change of requester', async () => {
  await chooseCustomer();

  expect(screen.getByText('Replies will go to Test Customer')).toBeOnTheScreen();
  expect(screen.getByText('customer@example.com')).toBeOnTheScreen();
});

it('drops the chosen requester when the store changes', async () => {
  await chooseCustomer();
  await pressControl(/^Store Test Store/);
  await pressControl('Other Store', 'radio');

  await pressControl('Save');

  expect(getPatchBody()).toEqual({ storeId: 'store-2' });
});
