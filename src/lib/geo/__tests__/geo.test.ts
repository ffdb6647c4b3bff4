import fc from 'fast-check';
import {
  decodePolyline,
  encodePolyline,
  getBearingDeg,
  getCompassDirection,
  getDistanceM,
  getPointAt,
  getTurnAngleDeg,
  measureLine,
  movePoint,
  projectOntoLine,
  simplifyLine,
  sliceLine,
} from '..';

const START = { lat: 50.9, lng: -1 };
const CORNER = movePoint(START, 0, 100);
const END = movePoint(CORNER, 90, 100);
const LINE = measureLine([START, CORNER, END]);

describe('points', () => {
  it('measures a thousandth of a degree of latitude as 111.2 m', () => {
    expect(getDistanceM(START, { lat: 50.901, lng: -1 })).toBeCloseTo(111.2, 1);
  });

  it('measures a degree of longitude at 60° north as half its length at the equator', () => {
    expect(
      getDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 0.001 }),
    ).toBeCloseTo(55.6, 1);
  });

  it('gives west a bearing of 270°', () => {
    expect(getBearingDeg(END, CORNER)).toBeCloseTo(270);
  });

  it.each([
    [350, 10, 20],
    [10, 350, -20],
  ])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expectedDeg) => {
    expect(getTurnAngleDeg(fromDeg, toDeg)).toBe(expectedDeg);
  });

  it('names a bearing just under 360° north', () => {
    expect(getCompassDirection(355)).toBe('north');
  });
});

describe('lines', () => {
  it('refuses a line with no points', () => {
    expect(() => measureLine([])).toThrow(
      'points must contain at least one point',
    );
  });

  it('clamps a distance beyond the end', () => {
    expect(getPointAt(LINE, 500)).toEqual(END);
  });

  it('keeps the corner inside a slice', () => {
    expect(sliceLine(LINE, 50, 150)[1]).toEqual(CORNER);
  });

  it('projects a position onto the nearest point', () => {
    const { alongM, offsetM } = projectOntoLine(
      LINE,
      movePoint(getPointAt(LINE, 40), 270, 10),
    );
    expect([Math.round(alongM), Math.round(offsetM)]).toEqual([40, 10]);
  });

  it('projects only within the given range', () => {
    expect(projectOntoLine(LINE, END, 0, 60).alongM).toBe(60);
  });

  it('projects onto a line of length 0', () => {
    expect(projectOntoLine(measureLine([START]), CORNER).offsetM).toBeCloseTo(
      100,
    );
  });

  it('drops a point that deviates less than the tolerance', () => {
    const kink = movePoint(getPointAt(LINE, 50), 90, 3);
    expect(simplifyLine([START, kink, CORNER, END], 5)).toEqual([
      START,
      CORNER,
      END,
    ]);
  });
});

it('decodes any encoded line to the same microdegrees', () => {
  const point = fc.record({
    lat: fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6),
    lng: fc.integer({ min: -180e6, max: 180e6 }).map(value => value / 1e6),
  });
  fc.assert(
    fc.property(fc.array(point), points => {
      expect(decodePolyline(encodePolyline(points))).toEqual(points);
    }),
    { seed: 1 },
  );
});
