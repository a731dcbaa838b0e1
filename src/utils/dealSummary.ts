import type {DealInputs} from '../domain/deal';
import {formatCompactMoney, formatCount} from './formatters';
import {joinFacts} from './lineBreaks';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

/** "$16.70M · 96 units", followed by `extraFacts`. */
export function formatDealFacts(
  inputs: DealInputs,
  currencySymbol: string,
  ...extraFacts: string[]
): string {
  return joinFacts([
    formatCompactMoney(inputs.price, currencySymbol),
    formatCount(inputs.units, 'unit'),
    ...extraFacts,
  ]);
}

/** "Updated today", "Updated Jan 8" or "Updated Dec 19, 2026", in local time. */
export function formatUpdatedDate(updatedAt: string, now: Date): string {
  const date = new Date(updatedAt);
  if (date.toDateString() === now.toDateString()) {
    return 'Updated today';
  }
  const day = `Updated ${MONTH_NAMES[date.getMonth()]} ${date.getDate()}`;
  return date.getFullYear() === now.getFullYear()
    ? day
    : `${day}, ${date.getFullYear()}`;
}
