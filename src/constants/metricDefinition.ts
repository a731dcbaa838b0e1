import type {DealFigures} from '../domain/underwriting/dealAnalysis';
import type {DisplayedAmounts} from '../utils/displayedAmounts';

export type FormulaContext = DealFigures & {
  /** The amounts as the statements show them. */
  displayed: DisplayedAmounts;
  /** The metric's formatted value. */
  value: string;
  formatAmount: (amount: number) => string;
};

export type MetricDefinition = {
  label: string;
  /** One plain sentence. */
  explanation: string;
  /** The formula in words. */
  formula: string;
  getValue: (figures: DealFigures) => number | null;
  formatValue: (value: number | null, currencySymbol: string) => string;
  /** A line that must be shown wherever the value is. */
  getNote?: (figures: DealFigures, currencySymbol: string) => string | null;
  /** Called only when `getValue` returns a number. */
  fillFormula: (context: FormulaContext) => string;
  /** Called only when `getValue` returns null. */
  explainNull?: (figures: DealFigures) => string;
};

export function explainNoDebtService({results}: DealFigures): string {
  return results.loanAmount > 0
    ? 'The loan has no payments to cover.'
    : 'This deal has no loan.';
}
