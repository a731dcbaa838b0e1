const MAX_TOLERANCE = 1e-3;

/**
 * Returns `magnitude × factor`, raised by a few units in the last place, so
 * that binary representation error does not decide a rounding: 1.005 × 100 is
 * 100.49999999999999.
 */
function scaleMagnitude(magnitude: number, factor: number): number {
  const scaled = magnitude * factor;
  return scaled + Math.min(scaled * 4 * Number.EPSILON, MAX_TOLERANCE);
}

/** Rounds half away from zero. Never returns −0. */
export function roundToDigits(value: number, fractionDigits: number): number {
  if (Number.isInteger(value)) {
    return value === 0 ? 0 : value;
  }
  const factor = 10 ** fractionDigits;
  const rounded = Math.round(scaleMagnitude(Math.abs(value), factor)) / factor;
  return value < 0 && rounded !== 0 ? -rounded : rounded;
}

/** Rounds down. `value` must not be negative. */
export function roundDownToDigits(
  value: number,
  fractionDigits: number,
): number {
  const factor = 10 ** fractionDigits;
  return Math.floor(scaleMagnitude(value, factor)) / factor;
}
