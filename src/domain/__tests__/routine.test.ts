import { applyTaskOrder, moveTaskId, selectPreviewItems } from '../routine';

describe('selectPreviewItems', () => {
  it.each([
    [0, [0, 1, 2]],
    [2, [0, 1, 2]],
    [3, [3, 4, 5]],
    [6, [4, 5, 6]],
  ])(
    'with %i of 7 items done, selects the indices %j',
    (doneCount, expectedIndices) => {
      const items = Array.from({ length: 7 }, (_, index) => ({
        index,
        isDone: index < doneCount,
      }));
      expect(selectPreviewItems(items, 3).map(item => item.index)).toEqual(
        expectedIndices,
      );
    },
  );
});

it('moves an id to the given index', () => {
  expect(moveTaskId(['a', 'b', 'c'], 'a', 1)).toEqual(['b', 'a', 'c']);
});

describe('applyTaskOrder', () => {
  it('keeps the index of an id that the order omits', () => {
    expect(applyTaskOrder(['a', 'hidden', 'b'], ['b', 'a'])).toEqual([
      'b',
      'hidden',
      'a',
    ]);
  });

  it('ignores an id that no longer exists', () => {
    expect(applyTaskOrder(['a', 'b'], ['deleted', 'b', 'a'])).toEqual([
      'b',
      'a',
    ]);
  });
});
