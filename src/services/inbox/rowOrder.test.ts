import { freezeRows, getInsertedIds, preserveRowOrder } from './rowOrder';

describe('freezeRows', () => {
  it('ignores insertions, removals and reordering', () => {
    expect(freezeRows(['a', 'b', 'c'], ['new', 'c', 'a'])).toEqual(['a', 'b', 'c']);
  });

  it('appends a next page', () => {
    expect(freezeRows(['a', 'b'], ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
  });
});

describe('preserveRowOrder', () => {
  it('keeps a row in place when it moves to the top', () => {
    expect(preserveRowOrder(['a', 'b', 'c'], ['c', 'a', 'b'])).toEqual(['a', 'b', 'c']);
  });

  it('drops a row that left the list', () => {
    expect(preserveRowOrder(['a', 'b', 'c'], ['a', 'c'])).toEqual(['a', 'c']);
  });
});

describe('getInsertedIds', () => {
  it('returns new rows, but not those of a next page', () => {
    expect(getInsertedIds(['a', 'b'], ['new', 'a', 'b', 'c'])).toEqual(['new']);
  });
});
