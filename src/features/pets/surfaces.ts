import type { Route } from '../../api';

export interface SurfaceLengthsM {
  soft: number;
  /** Paving, and asphalt in the shade. */
  hard: number;
  sunlitAsphalt: number;
}

export function getSurfaceLengthsM({
  segments,
  distanceM,
  sunlitAsphaltM,
}: Route): SurfaceLengthsM {
  const soft = segments
    .filter(({ surface }) => surface === 'grass' || surface === 'dirt')
    .reduce((totalM, { lengthM }) => totalM + lengthM, 0);
  return {
    soft,
    hard: Math.max(0, distanceM - soft - sunlitAsphaltM),
    sunlitAsphalt: sunlitAsphaltM,
  };
}
