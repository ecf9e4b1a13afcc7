import { clampTransform, createLinePath, framePoints, zoomTransform } from './viewport';

const geometry = { viewport: { width: 412, height: 600 }, plan: { width: 1000, height: 1400 } };

it('keeps the map point under the fingers while zooming', () => {
  const transform = zoomTransform(geometry, { scale: 0.5, offsetX: -50, offsetY: -50 }, 1, { x: 200, y: 300 });

  expect(transform).toEqual({ scale: 1, offsetX: -300, offsetY: -400 });
});

it('stops zooming out when the whole plan is in view, and centres it', () => {
  expect(clampTransform(geometry, { scale: 0.1, offsetX: 90, offsetY: 90 })).toEqual({
    scale: 0.4,
    offsetX: 6,
    offsetY: 20,
  });
});

it('stops panning at the edge of the plan', () => {
  expect(clampTransform(geometry, { scale: 1, offsetX: 500, offsetY: -5000 })).toEqual({
    scale: 1,
    offsetX: 6,
    offsetY: -806,
  });
});

it('centres a single framed point', () => {
  expect(framePoints(geometry, [{ x: 500, y: 700 }])).toEqual({ scale: 0.8, offsetX: -194, offsetY: -260 });
});

it('zooms out until all framed points are in view', () => {
  expect(
    framePoints(geometry, [
      { x: 500, y: 100 },
      { x: 500, y: 1156 },
    ]).scale,
  ).toBe(0.5);
});

it.each([
  [0.75, 'M5.0 0.0L25.0 0.0L25.0 10.0'],
  [1, 'M5.0 0.0L25.0 0.0L25.0 20.0'],
])('draws %d of a line in viewport points', (progress, expectedPath) => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 10 },
  ];

  expect(createLinePath(points, { scale: 2, offsetX: 5, offsetY: 0 }, progress)).toBe(expectedPath);
});
