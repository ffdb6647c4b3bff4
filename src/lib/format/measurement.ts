export type Units = 'metric' | 'imperial';

/** A number and its unit symbol, for layouts that style them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
