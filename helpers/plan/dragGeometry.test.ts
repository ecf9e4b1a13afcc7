import { getAutoScrollDistance, getDropIndex, getRowOffset } from './dragGeometry';

const rowHeights = [80, 120, 80, 60];

it.each([
  [0, 60, 0],
  [0, 61, 1],
  [0, 161, 2],
  [0, 900, 3],
  [2, -61, 1],
  [2, -900, 0],
])('drops row %i, dragged by %i, at index %i', (sourceIndex, translationY, expectedIndex) => {
  expect(getDropIndex(rowHeights, { sourceIndex, translationY })).toBe(expectedIndex);
});

it("shifts the passed rows by the dragged row's height", () => {
  const drag = { sourceIndex: 3, translationY: -150 };

  expect(rowHeights.map((_, index) => getRowOffset(rowHeights, drag, index))).toEqual([0, 60, 60, -150]);
});

describe('auto-scroll over 20 ms', () => {
  const tenRowHeights = Array(10).fill(100);

  it.each([
    ['rests while the row is away from the edges', 4, 40, 300, 0],
    ['has half speed halfway into the bottom margin', 4, 176, 300, 5],
    ['has full speed beyond the bottom edge', 4, 400, 300, 10],
    ['has full speed beyond the top edge', 4, -200, 300, -10],
    ['scrolls back up with a row that was first dragged down', 0, 290, 300, -10],
    ['stops at the last row', 7, 400, 597, 3],
    ['rests when the first row is in view', 2, -400, -60, 0],
  ])('%s', (_title, sourceIndex, translationY, top, expectedDistance) => {
    const visibleRange = { top, bottom: top + 400 };

    expect(getAutoScrollDistance(tenRowHeights, { sourceIndex, translationY }, visibleRange, 20)).toBe(
      expectedDistance,
    );
  });
});
