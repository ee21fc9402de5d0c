import { buildListRequest, EMPTY_FILTER, getSearchQuery, setDateBound } from './ticketFilter';

it.each([
  ['a', ''],
  [' a ', ''],
  ['😀', ''],
  ['#1', '#1'],
  [' 5% ', '5%'],
])('turns the search text %j into the query %j', (searchText, expectedQuery) => {
  expect(getSearchQuery(searchText)).toBe(expectedQuery);
});

it('sends only the sort for an empty filter', () => {
  expect(buildListRequest(EMPTY_FILTER, 'activity', '', 'UTC')).toEqual({ sort: 'activity' });
});

it('sends the time zone with a date', () => {
  const filter = { ...EMPTY_FILTER, fromDate: '2026-03-01' };

  expect(buildListRequest(filter, 'activity', '', 'Pacific/Auckland')).toMatchObject({
    createdFrom: '2026-03-01',
    timeZone: 'Pacific/Auckland',
  });
});

it('moves the other bound instead of reversing the date range', () => {
  const filter = { ...EMPTY_FILTER, toDate: '2026-03-01' };

  expect(setDateBound(filter, 'fromDate', '2026-03-05')).toMatchObject({
    fromDate: '2026-03-05',
    toDate: '2026-03-05',
  });
});
