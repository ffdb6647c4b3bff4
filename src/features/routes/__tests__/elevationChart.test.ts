import { createChartScale, getElevationAt } from '../elevationChart';

const BOX = { left: 0, right: 100, top: 0, bottom: 60 };
const buildSamples = (elevationsM: (number | null)[]) =>
  elevationsM.map((elevationM, index) => ({
    distanceAlongM: index * 100,
    elevationM,
  }));

test('elevation is interpolated between samples', () => {
  expect(getElevationAt(buildSamples([10, 30]), 25)).toBe(15);
});

test('elevation beside a void is unknown', () => {
  expect(getElevationAt(buildSamples([10, null, 30]), 50)).toBeNull();
});

test('a void leaves a gap in the line', () => {
  const lines = createChartScale(
    buildSamples([10, 10, null, 10, 10]),
    400,
    BOX,
  ).buildLines({ startM: 0, endM: 400 });
  expect(lines.map(line => line.map(point => point.x))).toEqual([
    [0, 25],
    [75, 100],
  ]);
});

test('a rise of 1 m does not fill the chart', () => {
  const { getY } = createChartScale(buildSamples([10, 11]), 100, BOX);
  expect([getY(10), getY(11)]).toEqual([32, 28]);
});

test('a touch beyond the chart maps to the end of the route', () => {
  expect(
    createChartScale(buildSamples([10, 11]), 800, BOX).getAlongM(140),
  ).toBe(800);
});
