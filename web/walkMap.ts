import 'leaflet/dist/leaflet.css';

import * as L from 'leaflet';
import { Scan } from 'lucide';
import { getBaseTiles, type LiveShare } from '../src/api';
import { getFramedPoints } from '../src/features/sharing/viewer/framing';
import { t } from '../src/i18n';
import { decodePolyline, type LatLng } from '../src/lib/geo';
import { mapColors } from '../src/theme/tokens';
import { getElement, setIcon } from './dom';

const MAP_MARGIN_PX = 56;
const BRAND_HEIGHT_PX = 40;
const MAX_FRAMING_ZOOM = 17;
const MAX_ZOOM = 19;
const WALKER_SIZE_PX = 64;

export interface WalkMap {
  showShare(share: LiveShare, isPositionStale: boolean): void;
  remove(): void;
}

function buildRouteLayers(points: LatLng[]): L.Layer[] {
  const endpointStyle = {
    radius: 8,
    color: mapColors.casing,
    weight: 3,
    fillOpacity: 1,
    interactive: false,
  };
  return [
    L.polyline(points, {
      color: mapColors.casing,
      weight: 10,
      interactive: false,
    }),
    L.polyline(points, {
      color: mapColors.shaded,
      weight: 6,
      interactive: false,
    }),
    ...points
      .slice(-1)
      .map(end =>
        L.circleMarker(end, { ...endpointStyle, fillColor: mapColors.ink }),
      ),
    // The start is hollow, so that it is not mistaken for the walker.
    ...points.slice(0, 1).map(start =>
      L.circleMarker(start, {
        ...endpointStyle,
        radius: 6,
        color: mapColors.shaded,
        fillColor: mapColors.casing,
      }),
    ),
  ];
}

/** On a wide screen the panel floats over the map's left side. */
function getCoveredWidth(container: HTMLElement): number {
  const panel = getElement('panel').getBoundingClientRect();
  return panel.width < container.clientWidth ? panel.right : 0;
}

/** The map frames the walk until the user moves it. Its container must be visible. */
export function createWalkMap(): WalkMap {
  const container = getElement('map');
  const recentreButton = getElement('recentre');
  container.setAttribute('aria-label', t('sharing:viewer.map'));
  recentreButton.title = t('sharing:viewer.recentre');
  recentreButton.setAttribute('aria-label', t('sharing:viewer.recentre'));
  setIcon('recentre', Scan);

  const map = L.map(container, {
    zoomControl: false,
    zoomSnap: 0.25,
    trackResize: false,
  });
  map.attributionControl.setPrefix(false);
  L.control.zoom({ position: 'bottomright' }).addTo(map);
  L.tileLayer(getBaseTiles(location.origin).urlTemplate, {
    maxZoom: MAX_ZOOM,
    attribution: t('routes:map.credit'),
  }).addTo(map);
  const routeLayer = L.layerGroup().addTo(map);
  const walker = L.marker([0, 0], {
    icon: L.divIcon({
      className: 'walker',
      iconSize: [WALKER_SIZE_PX, WALKER_SIZE_PX],
    }),
    title: t('sharing:viewer.position'),
    keyboard: false,
  });

  let polyline = '';
  let routePoints: LatLng[] = [];
  let framedPoints: readonly LatLng[] = [];
  let isFraming = false;

  function frameWalk() {
    if (recentreButton.hidden && framedPoints.length > 0) {
      isFraming = true;
      map.fitBounds(L.latLngBounds([...framedPoints]), {
        paddingTopLeft: [
          getCoveredWidth(container) + MAP_MARGIN_PX,
          BRAND_HEIGHT_PX + MAP_MARGIN_PX,
        ],
        paddingBottomRight: [MAP_MARGIN_PX, MAP_MARGIN_PX],
        maxZoom: MAX_FRAMING_ZOOM,
        animate: false,
      });
      isFraming = false;
    }
  }

  map.on('movestart', () => {
    if (!isFraming) {
      recentreButton.hidden = false;
    }
  });
  recentreButton.onclick = () => {
    recentreButton.hidden = true;
    frameWalk();
  };
  // The panel's height changes with its text, which a window listener would miss.
  const resizeObserver = new ResizeObserver(() => {
    map.invalidateSize({ pan: false });
    frameWalk();
  });
  resizeObserver.observe(container);

  return {
    showShare(share, isPositionStale) {
      if (share.polyline !== polyline) {
        polyline = share.polyline;
        routePoints = decodePolyline(polyline);
        routeLayer.clearLayers();
        buildRouteLayers(routePoints).forEach(layer =>
          routeLayer.addLayer(layer),
        );
      }
      const points = getFramedPoints(routePoints, share.lastPing);
      if (points !== framedPoints) {
        framedPoints = points;
        frameWalk();
      }
      if (share.lastPing) {
        walker.setLatLng(share.lastPing).addTo(map);
        walker.getElement()?.classList.toggle('stale', isPositionStale);
      }
    },
    remove() {
      resizeObserver.disconnect();
      map.remove();
    },
  };
}
