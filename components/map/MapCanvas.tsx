import { Image } from 'expo-image';
import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getFloorPlan } from '@/constants/artwork';
import { durations, spacing } from '@/constants/theme';
import type { Size, ViewportTransform } from '@/helpers/map/viewport';
import type { Point } from '@/helpers/map/walkwayGraph';
import type { MapFloor } from '@/services/api/generated';

import { useViewport } from './useViewport';

const TransformContext = createContext<DerivedValue<ViewportTransform> | null>(null);

export function useViewportTransform(): DerivedValue<ViewportTransform> {
  const transform = use(TransformContext);
  if (!transform) throw new Error('useViewportTransform must be called inside MapCanvas');
  return transform;
}

interface FloorPlanProps {
  floor: MapFloor;
  /** Keep the array's identity stable: a new one moves the map. */
  focusPoints: Point[] | null;
  /** Markers and route lines. They follow the plan and keep their size. */
  children: ReactNode;
}

function FloorPlan({ viewport, floor, focusPoints, children }: FloorPlanProps & { viewport: Size }): ReactElement {
  const { width, height } = floor;
  const geometry = useMemo(() => ({ viewport, plan: { width, height } }), [viewport, width, height]);
  const { transform, gesture } = useViewport(geometry, focusPoints);
  const planStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="floor-plan" style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.plan, { width, height }, planStyle]}>
          <Image
            accessible={false}
            accessibilityLabel=""
            source={getFloorPlan(floor.floor)}
            transition={durations.fade}
            style={styles.fill}
          />
        </Animated.View>
        <TransformContext value={transform}>{children}</TransformContext>
      </View>
    </GestureDetector>
  );
}

interface MapCanvasProps extends FloorPlanProps {
  /** Covers the bottom of the map. The plan is framed in the area above it. */
  panel: ReactNode;
  /** Floats above the panel, and like it stays clear of the framed area. */
  controls?: ReactNode;
}

export function MapCanvas({ panel, controls, ...planProps }: MapCanvasProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);

  return (
    <View style={styles.canvas}>
      <View
        testID="map-viewport"
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab reports an empty layout, and an unchanged size must not undo the user's zoom.
          const isResized = layout.width !== viewport?.width || layout.height !== viewport.height;
          if (layout.height > 0 && isResized) setViewport({ width: layout.width, height: layout.height });
        }}
      >
        {viewport && <FloorPlan viewport={viewport} {...planProps} />}
      </View>
      {controls ? (
        <View pointerEvents="box-none" style={styles.controls}>
          {controls}
        </View>
      ) : null}
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  controls: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  plan: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
});
