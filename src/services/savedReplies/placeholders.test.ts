import { fillPlaceholders } from './placeholders';

const TICKET = { requesterName: 'Test Owner', storeName: 'Test Store', number: 7 };

it('fills every placeholder, in any case', () => {
  const body = '{Requester} at {store}, {ticket}: {agent}, {agent}';

  expect(fillPlaceholders(body, TICKET, 'Test Agent')).toBe(
    'Test Owner at Test Store, #7: Test Agent, Test Agent',
  );
});

it('leaves other braces alone', () => {
  expect(fillPlaceholders('Press {Enter}', TICKET, 'Test Agent')).toBe('Press {Enter}');
});

it('inserts a name literally', () => {
  const ticket = { ...TICKET, requesterName: '$& {store}' };

  expect(fillPlaceholders('Hi {requester}', ticket, 'Test Agent')).toBe('Hi $& {store}');
});
