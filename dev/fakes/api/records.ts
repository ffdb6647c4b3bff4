import type {
  Place,
  Region,
  RoutePlan,
  Segment,
  WeatherHour,
} from '../../../src/api';
import { encodePolyline } from '../../../src/lib/geo';

// Fixed records around Market Square in the dev server's sample town.

export const FIXED_REGION: Region = {
  name: 'Alderford',
  center: { lat: 50.9, lng: -1 },
  southWest: { lat: 50.886, lng: -1.022 },
  northEast: { lat: 50.914, lng: -0.978 },
};

export const FIXED_PLACES: Place[] = [
  {
    name: '12 Main Street',
    detail: 'Alderford',
    kind: 'address',
    lat: 50.9,
    lng: -0.9957,
  },
  {
    name: 'Linden Park',
    detail: 'Alderford',
    kind: 'place',
    category: 'park',
    lat: 50.9036,
    lng: -1.0071,
    walkingDistanceM: 900,
  },
  {
    name: 'Corner Café',
    detail: 'Market Square',
    kind: 'place',
    category: 'coffee',
    lat: 50.9009,
    lng: -0.9986,
    walkingDistanceM: 200,
  },
  {
    name: '',
    detail: 'Market Square',
    kind: 'place',
    category: 'water',
    lat: 50.9004,
    lng: -1.0003,
    walkingDistanceM: 60,
  },
];

function createSegment(index: number, fields: Partial<Segment>): Segment {
  return {
    startIndex: index,
    endIndex: index + 1,
    lengthM: 400,
    durationS: 300,
    exposure: 'shaded',
    shadePct: 100,
    streetSide: 'center',
    gradePct: 1,
    isOverGradeCap: false,
    hasSteps: false,
    surface: 'paved',
    isRough: false,
    isWindSheltered: false,
    streetName: '',
    wayKind: 'street',
    ...fields,
  };
}

export function createWeatherHour(
  timeMs: number,
  fields: Partial<WeatherHour> = {},
): WeatherHour {
  return {
    time: new Date(timeMs).toISOString(),
    tempC: 22,
    feelsC: 22,
    uv: 5,
    windKph: 8,
    cloudPct: 10,
    precipitationProbabilityPct: 0,
    isThunderstorm: false,
    isDay: true,
    ...fields,
  };
}

/** One 1.2 km route in three 400 m legs: north in shade, west in sun, north in partial shade. */
export const FIXED_PLAN: Omit<RoutePlan, 'weatherHours'> = {
  routes: [
    {
      polyline: encodePolyline([
        { lat: 50.9, lng: -1 },
        { lat: 50.903596, lng: -1 },
        { lat: 50.903596, lng: -1.005687 },
        { lat: 50.907192, lng: -1.005687 },
      ]),
      distanceM: 1200,
      durationS: 900,
      shadePct: 50,
      comfortScore: 74,
      maxGradePct: 1,
      longestRestGapM: 1000,
      sunlitAsphaltM: 400,
      restStops: [
        {
          kind: 'bench',
          lat: 50.9018,
          lng: -1,
          distanceAlongM: 200,
          isShaded: true,
        },
      ],
      amenities: [],
      elevationProfile: [],
      junctionIndexes: [1, 2],
      segments: [
        createSegment(0, { streetName: 'North Street', streetSide: 'left' }),
        createSegment(1, {
          streetName: 'Park Road',
          exposure: 'exposed',
          shadePct: 0,
          surface: 'asphalt',
        }),
        createSegment(2, {
          wayKind: 'park_path',
          exposure: 'partial',
          shadePct: 50,
          surface: 'dirt',
        }),
      ],
    },
  ],
  notices: [],
  weighting: 'summer',
  gradeCapPct: 8,
};
