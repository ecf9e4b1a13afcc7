import type { Point } from './walkwayGraph';

const MAX_SCALE = 1.6;

/** The scale that a single framed point gets, and the largest that a framed area gets. */
export const FOCUS_SCALE = 0.8;

/** In points. Leaves room for the pins at the edge of a framed area. */
const FOCUS_MARGIN = 36;
const PLAN_MARGIN = 6;

export interface Size {
  width: number;
  height: number;
}

/** `viewport` is in points and `plan` in map units. */
export interface ViewportGeometry {
  viewport: Size;
  plan: Size;
}

/** A map point is drawn at `point * scale + offset`. */
export interface ViewportTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

function clampToRange(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Along one axis: a plan that fits is centred, and a larger one cannot leave a gap. */
export function getOffsetRange(viewportLength: number, scaledPlanLength: number): [number, number] {
  'worklet';
  const slack = viewportLength - scaledPlanLength;
  return slack >= 0 ? [slack / 2, slack / 2] : [slack - PLAN_MARGIN, PLAN_MARGIN];
}

export function getWidthFittingScale({ viewport, plan }: ViewportGeometry): number {
  'worklet';
  return (viewport.width - 2 * PLAN_MARGIN) / plan.width;
}

function clampScale(geometry: ViewportGeometry, scale: number): number {
  'worklet';
  const heightFittingScale = (geometry.viewport.height - 2 * PLAN_MARGIN) / geometry.plan.height;
  return clampToRange(scale, [Math.min(getWidthFittingScale(geometry), heightFittingScale), MAX_SCALE]);
}

export function clampTransform(geometry: ViewportGeometry, transform: ViewportTransform): ViewportTransform {
  'worklet';
  const { viewport, plan } = geometry;
  const scale = clampScale(geometry, transform.scale);
  return {
    scale,
    offsetX: clampToRange(transform.offsetX, getOffsetRange(viewport.width, plan.width * scale)),
    offsetY: clampToRange(transform.offsetY, getOffsetRange(viewport.height, plan.height * scale)),
  };
}

/** Keeps the map point under `focalPoint`, which is in viewport points, where it is. */
export function zoomTransform(
  geometry: ViewportGeometry,
  transform: ViewportTransform,
  targetScale: number,
  focalPoint: Point,
): ViewportTransform {
  'worklet';
  const scale = clampScale(geometry, targetScale);
  const ratio = scale / transform.scale;
  return clampTransform(geometry, {
    scale,
    offsetX: focalPoint.x - (focalPoint.x - transform.offsetX) * ratio,
    offsetY: focalPoint.y - (focalPoint.y - transform.offsetY) * ratio,
  });
}

/** Centres `points`, as close as they all stay in view. */
export function framePoints(geometry: ViewportGeometry, points: Point[]): ViewportTransform {
  const { width, height } = geometry.viewport;
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const fittingScale = Math.min(
    (width - 2 * FOCUS_MARGIN) / Math.max(1, right - left),
    (height - 2 * FOCUS_MARGIN) / Math.max(1, bottom - top),
  );
  const scale = clampScale(geometry, Math.min(fittingScale, FOCUS_SCALE));
  return clampTransform(geometry, {
    scale,
    offsetX: (width - (left + right) * scale) / 2,
    offsetY: (height - (top + bottom) * scale) / 2,
  });
}

/** Returns the SVG path, in viewport points, of the first `progress` (0 to 1) of the line through `points`. */
export function createLinePath(points: Point[], transform: ViewportTransform, progress: number): string {
  'worklet';
  const segments = points.map((to, index) => {
    const from = points[index - 1] ?? to;
    return { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) };
  });
  let remainingLength = progress * segments.reduce((sum, { length }) => sum + length, 0);

  const coordinates: string[] = [];
  for (const { from, to, length } of segments) {
    const fraction = length > remainingLength ? remainingLength / length : 1;
    const x = (from.x + (to.x - from.x) * fraction) * transform.scale + transform.offsetX;
    const y = (from.y + (to.y - from.y) * fraction) * transform.scale + transform.offsetY;
    coordinates.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
    remainingLength -= length;
    if (remainingLength < 0) break;
  }
  return `M${coordinates.join('L')}`;
}
