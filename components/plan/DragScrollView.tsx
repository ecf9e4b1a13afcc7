import { createContext, use, useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import { getAutoScrollDistance, type Drag } from '@/helpers/plan/dragGeometry';
import { useBottomInset } from '@/hooks/useBottomInset';

interface ScrollState {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  visibleHeight: number;
}

const ScrollContext = createContext<ScrollState | null>(null);

/** A scroll view that an `AutoScroller` among its descendants can move. */
export function DragScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const bottomInset = useBottomInset();
  const [height, setHeight] = useState(0);

  return (
    <ScrollContext value={{ scrollRef, scrollOffset, visibleHeight: height - bottomInset }}>
      <Animated.ScrollView
        {...props}
        ref={scrollRef}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      />
    </ScrollContext>
  );
}

interface AutoScrollerProps {
  drag: SharedValue<Drag | null>;
  rowHeights: number[];
  /** The position of the first row in the scroll view's content. */
  listTop: number;
}

/** Scrolls while the dragged row is at an edge. It runs on every frame, so mount it only during a drag. */
export function AutoScroller({ drag, rowHeights, listTop }: AutoScrollerProps): null {
  const scrollState = use(ScrollContext);
  if (!scrollState) throw new Error('AutoScroller must be rendered inside DragScrollView');
  const { scrollRef, scrollOffset, visibleHeight } = scrollState;
  // `scrollOffset` follows `scrollTo` a frame or more later, so it supplies only the starting value.
  const requestedOffset = useSharedValue<number | null>(null);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    if (!currentDrag) return;

    const offset = requestedOffset.get() ?? scrollOffset.get();
    const visibleRange = { top: offset - listTop, bottom: offset - listTop + visibleHeight };
    const distance = getAutoScrollDistance(rowHeights, currentDrag, visibleRange, timeSincePreviousFrame ?? 0);
    if (distance === 0) return;

    requestedOffset.set(offset + distance);
    scrollTo(scrollRef, 0, offset + distance, false);
    // The row stays under the finger while the content moves.
    drag.set({ sourceIndex: currentDrag.sourceIndex, translationY: currentDrag.translationY + distance });
  });

  return null;
}
