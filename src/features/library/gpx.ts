import type { TrackPoint } from '../walk';

const XML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

/** XML 1.0 cannot represent control characters, so they become spaces. */
function escapeXml(text: string): string {
  return text.replace(
    /[&<>]|[^ -\ufffd]/g,
    character => XML_ENTITIES[character] ?? ' ',
  );
}

function formatTrackPoint({ lat, lng, timestampMs }: TrackPoint): string {
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><time>${new Date(timestampMs).toISOString()}</time></trkpt>`;
}

/** Returns a GPX 1.1 document of positions and times only. */
export function buildGpx(name: string, track: readonly TrackPoint[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Dapple" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeXml(name)}</name>`,
    '    <trkseg>',
    ...track.map(formatTrackPoint),
    '    </trkseg>',
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
