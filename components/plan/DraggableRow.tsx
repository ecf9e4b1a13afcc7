import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, sizes } from '@/constants/theme';
import { getDropIndex, getRowOffset, type Drag } from '@/helpers/plan/dragGeometry';
import { Icon } from '@/shared/components/Icon';

const DRAGGED_SCALE = 1.03;

/** Less than the scroll view's threshold, so that a drag on the handle wins. */
const ACTIVATION_DISTANCE = 3;

interface DraggableRowProps {
  index: number;
  rowHeights: number[];
  /** Shared by all rows. Null while none is dragged. */
  drag: SharedValue<Drag | null>;
  onHeightChange: (height: number) => void;
  onDragStart: () => void;
  /** `targetIndex` equals `index` when the drag was cancelled. */
  onDrop: (targetIndex: number) => void;
  /** Receives the handle, to place it inside the row. */
  children: (dragHandle: ReactElement) => ReactNode;
}

export function DraggableRow(props: DraggableRowProps): ReactElement {
  const { index, rowHeights, drag, onHeightChange, onDragStart, onDrop, children } = props;

  const pan = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      drag.set({ sourceIndex: index, translationY: 0 });
      scheduleOnRN(onDragStart);
    })
    .onChange(({ changeY }) => {
      const currentDrag = drag.get();
      if (currentDrag) {
        drag.set({ sourceIndex: currentDrag.sourceIndex, translationY: currentDrag.translationY + changeY });
      }
    })
    .onEnd((_event, isCompleted) => {
      const currentDrag = drag.get();
      scheduleOnRN(onDrop, isCompleted && currentDrag ? getDropIndex(rowHeights, currentDrag) : index);
    });

  const rowStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const isDragged = currentDrag?.sourceIndex === index;
    const offset = currentDrag ? getRowOffset(rowHeights, currentDrag, index) : 0;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: currentDrag && !isDragged ? withTiming(offset, { duration: durations.fade }) : offset },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, { duration: durations.fade }) },
      ],
    };
  });

  return (
    <Animated.View onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)} style={rowStyle}>
      {children(
        <GestureDetector gesture={pan}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
