import { getCalendars } from 'expo-localization';

import { formatClockTime, formatDay, formatRelativeTime } from './time';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const NOW = new Date(2026, 2, 10, 12, 0).getTime();

it.each([
  [true, '21:05'],
  [false, '9:05 PM'],
])('formats the clock time with uses24hourClock=%s as %s', (uses24hourClock, expectedText) => {
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);

  expect(formatClockTime('2026-03-10T21:05')).toBe(expectedText);
});

it.each([
  ['2026-03-10T12:03', 'now'],
  ['2026-03-10T12:00', 'now'],
  ['2026-03-10T11:01', '59m'],
  ['2026-03-10T11:00', '1h'],
  ['2026-03-09T11:00', '1d'],
  ['2026-03-01T12:00', '1 Mar'],
  ['2025-12-24T12:00', '24 Dec 2025'],
])('formats the relative time of %s as %s', (time, expectedText) => {
  expect(formatRelativeTime(time, NOW)).toBe(expectedText);
});

it.each([
  ['2026-03-10T00:00', 'Today'],
  ['2026-03-09T23:59', 'Yesterday'],
  ['2026-03-08T23:59', 'Sun, 8 Mar'],
])('formats the day of %s as %s', (time, expectedText) => {
  expect(formatDay(time, NOW)).toBe(expectedText);
});
