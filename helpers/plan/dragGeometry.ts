/** In points. Scrolling starts when the dragged row is this close to an edge, and has full speed at the edge. */
const AUTO_SCROLL_MARGIN = 48;
const AUTO_SCROLL_POINTS_PER_MS = 0.5;

export interface Drag {
  sourceIndex: number;
  translationY: number;
}

/** The dragged row passes a neighbour once it has travelled half of that neighbour's height. */
export function getDropIndex(rowHeights: number[], { sourceIndex, translationY }: Drag): number {
  'worklet';
  const step = translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translationY);
  let dropIndex = sourceIndex;
  for (;;) {
    const neighbourHeight = rowHeights[dropIndex + step];
    if (neighbourHeight === undefined || remainingDistance <= neighbourHeight / 2) {
      return dropIndex;
    }
    remainingDistance -= neighbourHeight;
    dropIndex += step;
  }
}

/** The dragged row follows the finger, and each row that it has passed takes its space. */
export function getRowOffset(rowHeights: number[], drag: Drag, index: number): number {
  'worklet';
  if (index === drag.sourceIndex) {
    return drag.translationY;
  }
  const dropIndex = getDropIndex(rowHeights, drag);
  const draggedHeight = rowHeights[drag.sourceIndex] ?? 0;
  if (drag.sourceIndex < index && index <= dropIndex) {
    return -draggedHeight;
  }
  return dropIndex <= index && index < drag.sourceIndex ? draggedHeight : 0;
}

function sumHeights(rowHeights: number[]): number {
  'worklet';
  return rowHeights.reduce((sum, height) => sum + height, 0);
}

/**
 * Returns how far to scroll in `elapsedMs`: toward the nearer edge, and no further than the first or last row.
 * `visibleRange` is measured from the top of the first row.
 */
export function getAutoScrollDistance(
  rowHeights: number[],
  { sourceIndex, translationY }: Drag,
  visibleRange: { top: number; bottom: number },
  elapsedMs: number,
): number {
  'worklet';
  const rowTop = sumHeights(rowHeights.slice(0, sourceIndex)) + translationY;
  const rowBottom = rowTop + (rowHeights[sourceIndex] ?? 0);
  const topDistance = rowTop - visibleRange.top;
  const bottomDistance = visibleRange.bottom - rowBottom;
  const isUpward = topDistance < bottomDistance;
  const hiddenHeight = isUpward ? visibleRange.top : sumHeights(rowHeights) - visibleRange.bottom;

  const speedFraction = Math.min(1, 1 - Math.min(topDistance, bottomDistance) / AUTO_SCROLL_MARGIN);
  const distance = Math.min(speedFraction * AUTO_SCROLL_POINTS_PER_MS * elapsedMs, hiddenHeight);
  if (distance <= 0) {
    return 0;
  }
  return isUpward ? -distance : distance;
}
