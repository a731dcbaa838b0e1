export type BestDirection = 'highest' | 'lowest';

/**
 * Flags the best entries of `values`. Null never wins. Values that
 * `formatValue` shows alike tie and all win, unless every entry ties.
 */
export function flagBestValues(
  values: readonly (number | null)[],
  direction: BestDirection,
  formatValue: (value: number) => string,
): boolean[] {
  const definedValues = values.filter(value => value !== null);
  if (definedValues.length === 0) {
    return values.map(() => false);
  }
  const pickBetter = direction === 'highest' ? Math.max : Math.min;
  const bestText = formatValue(
    definedValues.reduce((best, value) => pickBetter(best, value)),
  );
  const flags = values.map(
    value => value !== null && formatValue(value) === bestText,
  );
  return flags.includes(false) ? flags : values.map(() => false);
}
