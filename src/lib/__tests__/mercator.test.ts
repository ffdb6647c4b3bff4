import fc from 'fast-check';
import {
  getTileAt,
  NO_PADDING,
  projectToWorld,
  resolveCamera,
  type CameraPosition,
} from '../mercator';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 60, right: 20, bottom: 400, left: 20 };
const BERLIN = { lat: 52.52, lng: 13.405 };

function projectToScreen(
  position: typeof BERLIN,
  { center, zoom }: CameraPosition,
) {
  const point = projectToWorld(position, zoom);
  const origin = projectToWorld(center, zoom);
  return {
    x: point.x - origin.x + SIZE.width / 2,
    y: point.y - origin.y + SIZE.height / 2,
  };
}

test('finds the tile that contains a position', () => {
  expect(getTileAt(BERLIN, 16)).toEqual({ z: 16, x: 35208, y: 21492 });
});

test('a fitted camera shows every point inside the padding', () => {
  const position = fc.record({
    lat: fc.double({ min: 52, max: 53, noNaN: true }),
    lng: fc.double({ min: 13, max: 14, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), points => {
      const camera = resolveCamera({ mode: 'fit', points }, SIZE, PADDING)!;
      for (const { x, y } of points.map(point =>
        projectToScreen(point, camera),
      )) {
        expect(x > 19.9 && x < 380.1 && y > 59.9 && y < 400.1).toBe(true);
      }
    }),
    { seed: 1 },
  );
});

test('a single point is fitted at street zoom', () => {
  expect(
    resolveCamera({ mode: 'fit', points: [BERLIN] }, SIZE, NO_PADDING)?.zoom,
  ).toBe(17);
});

test('with east at the top, a bottom padding moves the centre west', () => {
  const camera = resolveCamera(
    { mode: 'center', center: BERLIN, zoom: 17, headingDeg: 90 },
    SIZE,
    PADDING,
  )!;
  expect(projectToScreen(BERLIN, camera)).toEqual({
    x: expect.closeTo(370),
    y: expect.closeTo(400),
  });
});

test('an empty fit does not move the map', () => {
  expect(
    resolveCamera({ mode: 'fit', points: [] }, SIZE, NO_PADDING),
  ).toBeNull();
});
