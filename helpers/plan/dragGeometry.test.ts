import { getDropIndex, getRowOffset } from './dragGeometry';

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
