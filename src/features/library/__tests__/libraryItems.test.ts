import { SAMPLE_ROUTES, SAMPLE_WALKS } from '../../../../test/fixtures/history';
import { buildGpx } from '../gpx';
import {
  createNameFilter,
  insertMonthHeadings,
  listRouteItems,
  listWalkItems,
} from '../libraryItems';

test('favourites come first', () => {
  const routes = SAMPLE_ROUTES.map(route => ({
    ...route,
    favourite: route.id === 'route-3',
  }));

  expect(listRouteItems(routes).map(item => item.id)).toEqual([
    'route-3',
    'route-1',
    'route-2',
    'route-4',
  ]);
});

test('each month of the history has one heading', () => {
  const rows = insertMonthHeadings(listWalkItems(SAMPLE_WALKS));

  expect(
    rows.flatMap((row, index) =>
      row.type === 'heading' ? [[index, row.title]] : [],
    ),
  ).toEqual([
    [0, 'July 2026'],
    [7, 'June 2026'],
  ]);
});

test.each(['Morning loop', ' MORNING  ', 'mornig', 'mörning'])(
  'the query "%s" finds every morning loop in date order',
  query => {
    const filterItems = createNameFilter(listWalkItems(SAMPLE_WALKS));

    expect(filterItems(query).map(item => item.id)).toEqual([
      '1-walk',
      '5-walk',
      '9-walk',
    ]);
  },
);

test('a GPX track point has a position and a time', () => {
  const gpx = buildGpx('Park', [
    {
      lat: 50.9,
      lng: -1.25,
      timestampMs: Date.UTC(2026, 6, 15, 13),
      exposure: null,
    },
  ]);

  expect(gpx).toContain(
    '<trkpt lat="50.900000" lon="-1.250000"><time>2026-07-15T13:00:00.000Z</time></trkpt>',
  );
});

test('markup and control characters in a name stay text in GPX', () => {
  expect(buildGpx('</name> & \u0007Café 🌳', [])).toContain(
    '<name>&lt;/name&gt; &amp;  Café 🌳</name>',
  );
});
