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
