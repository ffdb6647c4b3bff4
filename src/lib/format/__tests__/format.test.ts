import {
  formatDay,
  formatDistance,
  formatDuration,
  formatElevation,
  formatHour,
  formatHourRange,
  formatSpeed,
  formatSpokenDistance,
  formatSpokenDuration,
  formatTemperature,
  formatTimeAgo,
  formatTimeRange,
  getDurationParts,
  getLongDistanceParts,
  getPaceParts,
} from '..';

const parseLocalTime = (text: string) => new Date(text).getTime();

test.each([
  [0, '0 m', '0 ft'],
  [2, '2 m', '7 ft'],
  [152, '150 m', '500 ft'],
  [996, '1 km', '0.6 mi'],
  [1240, '1.2 km', '0.8 mi'],
  [500_000, '500 km', '311 mi'],
])('%d m is written as %s or %s', (distanceM, metricText, imperialText) => {
  expect([
    formatDistance(distanceM, 'metric'),
    formatDistance(distanceM, 'imperial'),
  ]).toEqual([metricText, imperialText]);
});

test.each([
  [300, 'metric', '300 metres'],
  [1000, 'metric', '1 kilometre'],
  [152, 'imperial', '500 feet'],
  [2400, 'imperial', '1.5 miles'],
] as const)(
  '%d m in %s units is spoken as %s',
  (distanceM, units, expectedText) => {
    expect(formatSpokenDistance(distanceM, units)).toBe(expectedText);
  },
);

test('a total stays in kilometres when it is short', () => {
  expect(getLongDistanceParts(400, 'metric')).toEqual({
    value: '0.4',
    unit: 'km',
  });
});

test('an elevation stays in feet above 1,000', () => {
  expect(formatElevation(500, 'imperial')).toBe('1640 ft');
});

test('a pace that rounds to a whole minute carries over', () => {
  expect(getPaceParts(1000 / 719.8, 'metric')).toEqual({
    value: '12:00',
    unit: '/km',
  });
});

test('a speed is converted to miles per hour', () => {
  expect(formatSpeed(16, 'imperial')).toBe('10 mph');
});

test.each([
  [24.4, 'metric', '24°'],
  [-0.3, 'metric', '0°'],
  [25, 'imperial', '77°'],
] as const)('%d °C in %s units is %s', (temperatureC, units, expectedText) => {
  expect(formatTemperature(temperatureC, units)).toBe(expectedText);
});

test.each([
  [0, '0 min', '0 minutes'],
  [10, '1 min', '1 minute'],
  [3590, '1 h', '1 hour'],
  [4800, '1 h 20 min', '1 hour 20 minutes'],
])(
  '%d s is written as %s and spoken as %s',
  (durationS, writtenText, spokenText) => {
    expect([
      formatDuration(durationS),
      formatSpokenDuration(durationS),
    ]).toEqual([writtenText, spokenText]);
  },
);

test('a duration over an hour has clock-style parts', () => {
  expect(getDurationParts(3900)).toEqual({ value: '1:05', unit: 'h' });
});

test.each([
  [59_000, 'just now'],
  [300_000, '5 min ago'],
])('a time %d ms in the past is "%s"', (elapsedMs, expectedText) => {
  expect(formatTimeAgo(0, elapsedMs)).toBe(expectedText);
});

test('an hour keeps minutes that are not zero', () => {
  expect(formatHour(parseLocalTime('2026-07-15T16:30'))).toBe('4:30 PM');
});

test('a range names a shared day period once', () => {
  expect(
    formatTimeRange(
      parseLocalTime('2026-07-15T16:00'),
      parseLocalTime('2026-07-15T16:16'),
    ),
  ).toBe('4:00 – 4:16 PM');
});

test('a range over noon names both day periods', () => {
  expect(formatHourRange(parseLocalTime('2026-07-15T11:00'))).toBe(
    '11 AM – 12 PM',
  );
});

test('a device with a 24-hour locale gets 24-hour times', () => {
  const dateTimeFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValue(new Intl.DateTimeFormat('en-GB', { hour: 'numeric' }));
  jest.isolateModules(() => {
    expect(
      require('../time').formatHourRange(parseLocalTime('2026-07-15T19:00')),
    ).toBe('19:00 – 20:00');
  });
  dateTimeFormat.mockRestore();
});

test.each([
  ['2026-10-25T00:10', 'Today'],
  ['2026-10-26T00:10', 'Tomorrow'],
  ['2026-10-24T23:59', 'Yesterday'],
  ['2026-07-15T12:00', 'Wed 15 Jul'],
  ['2025-07-15T12:00', '15 Jul 2025'],
])('late on a 25-hour day, %s is "%s"', (time, expectedText) => {
  expect(
    formatDay(parseLocalTime(time), parseLocalTime('2026-10-25T23:50')),
  ).toBe(expectedText);
});
