import { getInitials, matchesSearch } from './text';

it.each([
  ['Test Agent', 'TA'],
  [' test  middle agent ', 'TA'],
  ['Agent', 'A'],
  ['😀 Agent', '😀A'],
])('abbreviates %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('matches a search regardless of case and accents', () => {
  expect(matchesSearch('Test Café', ' CAFE')).toBe(true);
});
