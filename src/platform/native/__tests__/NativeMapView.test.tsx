import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import type { MapCamera, MapViewProps } from '../../mapView';
import { NativeMapView } from '../map/NativeMapView';

const mockAnimateCamera = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../test/native/fileSystem'),
);
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  const { View: HostView } = require('react-native');
  const createComponent = (testID: string) => (props: object) =>
    createElement(HostView, { ...props, testID });
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return createComponent('native-map')(props);
    },
    Marker: createComponent('marker'),
    Polyline: createComponent('line'),
    UrlTile: createComponent('tiles'),
  };
});

const CENTER = { lat: 0, lng: 0 };
const createCamera = (): MapCamera => ({
  mode: 'center',
  center: { ...CENTER },
  zoom: 16,
});

function createMap(props: Partial<MapViewProps>) {
  return (
    <NativeMapView
      baseTiles={{ cacheKey: 'base', urlTemplate: 'base' }}
      camera={createCamera()}
      {...props}
    />
  );
}

function renderMap(props: Partial<MapViewProps> = {}) {
  mockAnimateCamera.mockClear();
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
}

test('gives each layer its own cache directory, and only the base replaces the system map', () => {
  renderMap({
    shadowTiles: { cacheKey: 'shadow-900', urlTemplate: 'shadow' },
    isOffline: true,
  });
  expect(
    screen.getAllByTestId('tiles').map(layer => layer.props),
  ).toMatchObject([
    {
      tileCachePath: '/documents/tiles/base',
      offlineMode: true,
      shouldReplaceMapContent: true,
    },
    {
      tileCachePath: '/documents/tiles/shadow-900',
      offlineMode: true,
      shouldReplaceMapContent: false,
    },
  ]);
});

test('sets a zoom for Google Maps and the matching altitude for Apple Maps', () => {
  renderMap();
  expect(mockAnimateCamera.mock.lastCall[0]).toMatchObject({
    zoom: 16,
    altitude: expect.closeTo(3562, 0),
  });
});

test('leaves the map where the user put it while the camera is unchanged', () => {
  renderMap();
  screen.rerender(createMap({ camera: createCamera() }));
  expect(mockAnimateCamera).toHaveBeenCalledTimes(1);
});

test('recentres after the camera was free', () => {
  renderMap();
  screen.rerender(createMap({ camera: { mode: 'free' } }));
  screen.rerender(createMap({}));
  expect(mockAnimateCamera).toHaveBeenCalledTimes(2);
});

test('rotates the content of a marker for Apple Maps', () => {
  const content = <View />;
  renderMap({
    markers: [{ id: 'arrow', position: CENTER, rotationDeg: 90, content }],
  });
  expect(JSON.stringify(screen.toJSON())).toContain('"rotate":"90deg"');
});

describe('under a sheet', () => {
  const SHEET_PROPS = {
    padding: { top: 0, right: 0, bottom: 300, left: 0 },
    logoInset: 300,
  };
  const INSETS = { top: 0, right: 0, bottom: 300, left: 0 };

  afterEach(() => jest.restoreAllMocks());

  test("lifts Apple's logo and legal link", () => {
    renderMap(SHEET_PROPS);
    expect(screen.getByTestId('native-map').props).toMatchObject({
      appleLogoInsets: INSETS,
      legalLabelInsets: INSETS,
    });
  });

  test("lifts Google's logo", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderMap(SHEET_PROPS);
    expect(screen.getByTestId('native-map').props.mapPadding).toEqual(INSETS);
  });

  test('does not offset the camera for an area that Google Maps already pads', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderMap(SHEET_PROPS);
    expect(mockAnimateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(
      0,
      6,
    );
  });
});
