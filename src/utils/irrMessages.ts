import type {IrrOutcome, NullIrrCause} from '../domain/underwriting/irrOutcome';
import {EMPTY_FIGURE, formatIrr} from './formatters';

const NULL_IRR_MESSAGES: Record<NullIrrCause, string> = {
  equityNotRecovered: 'The equity is not recovered',
  aboveRange: 'Above 1000%',
  noEquity: 'Equity must be positive',
};

/** The cause of an "n/a", or null when the IRR is a number. */
export function describeNullIrr({nullCause}: IrrOutcome): string | null {
  return nullCause === null ? null : NULL_IRR_MESSAGES[nullCause];
}

export function formatSensitivityCell(cell: IrrOutcome | null): string {
  return cell === null ? EMPTY_FIGURE : formatIrr(cell.irr);
}

/** Each distinct cause of an "n/a" in the sensitivity grid. */
export function listNullIrrCauses(cells: (IrrOutcome | null)[][]): string[] {
  const causes = cells
    .flat()
    .flatMap(cell => (cell && describeNullIrr(cell)) ?? []);
  return [...new Set(causes)];
}
