import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import {
  clampTransform,
  FOCUS_SCALE,
  framePoints,
  getOffsetRange,
  getWidthFittingScale,
  zoomTransform,
  type ViewportGeometry,
  type ViewportTransform,
} from '@/helpers/map/viewport';
import type { Point } from '@/helpers/map/walkwayGraph';

const MOVE_ANIMATION = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };
const MAX_TAP_DISTANCE = 12;

/** A double tap zooms out above this fraction of `FOCUS_SCALE`, and in below it. */
const ZOOMED_FRACTION = 0.9;

type TransformValues = Record<keyof ViewportTransform, SharedValue<number>>;

function readTransform({ scale, offsetX, offsetY }: TransformValues): ViewportTransform {
  'worklet';
  return { scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() };
}

function setTransform(values: TransformValues, transform: ViewportTransform): void {
  'worklet';
  values.scale.set(transform.scale);
  values.offsetX.set(transform.offsetX);
  values.offsetY.set(transform.offsetY);
}

function animateTransform(values: TransformValues, transform: ViewportTransform): void {
  'worklet';
  values.scale.set(withTiming(transform.scale, MOVE_ANIMATION));
  values.offsetX.set(withTiming(transform.offsetX, MOVE_ANIMATION));
  values.offsetY.set(withTiming(transform.offsetY, MOVE_ANIMATION));
}

function createGesture(geometry: ViewportGeometry, values: TransformValues): ComposedGesture {
  const { viewport, plan } = geometry;

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, offsetX, offsetY } = readTransform(values);
      setTransform(values, clampTransform(geometry, { scale, offsetX: offsetX + changeX, offsetY: offsetY + changeY }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const scale = values.scale.get();
      values.offsetX.set(withDecay({ velocity: velocityX, clamp: getOffsetRange(viewport.width, plan.width * scale) }));
      values.offsetY.set(
        withDecay({ velocity: velocityY, clamp: getOffsetRange(viewport.height, plan.height * scale) }),
      );
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    const transform = readTransform(values);
    setTransform(values, zoomTransform(geometry, transform, transform.scale * scaleChange, { x: focalX, y: focalY }));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      const transform = readTransform(values);
      const isZoomed = transform.scale > FOCUS_SCALE * ZOOMED_FRACTION;
      const targetScale = isZoomed ? getWidthFittingScale(geometry) : FOCUS_SCALE;
      animateTransform(values, zoomTransform(geometry, transform, targetScale, { x, y }));
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
}

function getFocusTransform(geometry: ViewportGeometry, focusPoints: Point[] | null): ViewportTransform {
  if (focusPoints) return framePoints(geometry, focusPoints);
  return clampTransform(geometry, { scale: getWidthFittingScale(geometry), offsetX: 0, offsetY: 0 });
}

/** Pan, pinch and double tap run on the UI thread. The map moves to `focusPoints`, or to the whole floor without them. */
export function useViewport(
  geometry: ViewportGeometry,
  focusPoints: Point[] | null,
): { transform: DerivedValue<ViewportTransform>; gesture: ComposedGesture } {
  const initialTransform = getFocusTransform(geometry, focusPoints);
  const scale = useSharedValue(initialTransform.scale);
  const offsetX = useSharedValue(initialTransform.offsetX);
  const offsetY = useSharedValue(initialTransform.offsetY);
  const values = useMemo(() => ({ scale, offsetX, offsetY }), [scale, offsetX, offsetY]);

  useEffect(() => {
    animateTransform(values, getFocusTransform(geometry, focusPoints));
  }, [values, geometry, focusPoints]);

  return {
    transform: useDerivedValue(() => ({ scale: scale.get(), offsetX: offsetX.get(), offsetY: offsetY.get() })),
    gesture: useMemo(() => createGesture(geometry, values), [geometry, values]),
  };
}
