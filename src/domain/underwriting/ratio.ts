/**
 * Returns null when `denominator` is not positive, or is so small that the
 * quotient overflows, also when it is scaled to a percentage.
 */
export function calculateRatio(
  numerator: number,
  denominator: number,
): number | null {
  const ratio = numerator / denominator;
  return denominator > 0 && Number.isFinite(ratio * 100) ? ratio : null;
}
