import { movePoint, type LatLng } from '../../src/lib/geo';

// A receiver's error drifts instead of jumping: this is its correlation from one second to the next.
const CORRELATION = 0.9;

/** Returns a function that displaces successive positions. The sequence is the same on every run. */
export function createGpsNoise() {
  let seed = 20260715;
  let east = 0;
  let north = 0;

  // Park-Miller generator, uniform in (0, 1).
  function nextUniform(): number {
    seed = (seed * 48271) % 2147483647;
    return seed / 2147483647;
  }

  // First-order autoregression with unit variance, driven by a Box-Muller normal sample.
  function nextError(previous: number): number {
    const normal =
      Math.sqrt(-2 * Math.log(nextUniform())) *
      Math.cos(2 * Math.PI * nextUniform());
    return CORRELATION * previous + Math.sqrt(1 - CORRELATION ** 2) * normal;
  }

  return function addNoise(position: LatLng, deviationM: number): LatLng {
    east = nextError(east);
    north = nextError(north);
    return movePoint(
      movePoint(position, 90, east * deviationM),
      0,
      north * deviationM,
    );
  };
}
