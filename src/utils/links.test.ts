import { getContactUrl, splitLinks } from './links';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

const getUrls = (text: string) => splitLinks(text).flatMap(({ url }) => url ?? []);

it.each([
  ['See https://example.com/status.', 'https://example.com/status'],
  ['See example.com/status', 'https://example.com/status'],
  ['Write to owner@example.com, please', 'mailto:owner@example.com'],
  ['Call 020 7946 0958', 'tel:+442079460958'],
  ['Call +1 (212) 555-0123', 'tel:+12125550123'],
  ['https://example.com/?phone=02079460958', 'https://example.com/?phone=02079460958'],
])('links "%s" to %s', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'Error 91 on 2026-03-02 at 09:15, order 4471',
  'The router is 192.168.1.1',
  'Open other-app://reset or file:///data/secrets',
])('links nothing in "%s"', (text) => {
  expect(getUrls(text)).toEqual([]);
});

it('keeps every character of the text', () => {
  const text = '🖨️ example.com then 020 7946 0958\nالطابعة';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});

it.each(['customer-02079460958', '4471'])('has no URL for the contact id %s', (contact) => {
  expect(getContactUrl(contact)).toBeUndefined();
});
