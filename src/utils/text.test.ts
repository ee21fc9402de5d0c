import { getInitials, isolateName, matchesSearch } from './text';

it.each([
  ['Test Agent', 'TA'],
  [' test  middle agent ', 'TA'],
  ['Agent', 'A'],
  ['😀 Agent', '😀A'],
])('abbreviates %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('puts left-to-right marks around a right-to-left name only', () => {
  expect(['مالك', 'Test Owner'].map(isolateName)).toEqual(['\u200Eمالك\u200E', 'Test Owner']);
});

it('matches a search regardless of case and accents', () => {
  expect(matchesSearch('Test Café', ' CAFE')).toBe(true);
});
