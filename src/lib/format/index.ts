export * from './distance';
export * from './duration';
export * from './lineBreaks';
export {
  joinMeasurement,
  METRES_PER_MILE,
  type Measurement,
  type Units,
} from './measurement';
export * from './temperature';
export * from './time';
