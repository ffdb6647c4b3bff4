import type { HeartRateReading } from '../heartRate';

const FLAG_16_BIT_VALUE = 0b001;
const FLAG_CONTACT_DETECTED = 0b010;
const FLAG_CONTACT_SUPPORTED = 0b100;

/** Parses a Bluetooth Heart Rate Measurement (characteristic 0x2A37). Returns null when it is truncated. */
export function parseHeartRateMeasurement(
  bytes: Uint8Array,
): HeartRateReading | null {
  const hasFlag = (flag: number) => (bytes[0] & flag) !== 0;
  const is16Bit = hasFlag(FLAG_16_BIT_VALUE);
  if (bytes.length < (is16Bit ? 3 : 2)) {
    return null;
  }
  return {
    bpm: is16Bit ? bytes[1] + 256 * bytes[2] : bytes[1],
    hasContact: hasFlag(FLAG_CONTACT_SUPPORTED)
      ? hasFlag(FLAG_CONTACT_DETECTED)
      : null,
  };
}
