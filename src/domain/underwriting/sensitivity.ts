import type {DealInputs} from '../deal';
import {
  buildCashFlowSeries,
  calculateCapitalization,
  calculateExitNoi,
  calculateSale,
  projectYears,
} from './cashFlows';
import {calculateIrrOutcome, type IrrOutcome} from './irrOutcome';
import {calculateLoanSchedule} from './loan';

const EXIT_CAP_OFFSETS_PCT = [-0.5, -0.25, 0, 0.25, 0.5];
const RENT_GROWTH_OFFSETS_PCT = [-2, -1, 0, 1, 2];

/** The index, on both axes, of the deal's own value. */
export const SENSITIVITY_BASE_INDEX = 2;

/** Both axes ascend. Both grids are indexed `[exitCapIndex][rentGrowthIndex]`. */
type Sensitivity = {
  exitCapPcts: number[];
  rentGrowthPcts: number[];
  leveredIrrs: (number | null)[][];
  /** A cell is null when its exit cap rate is not positive. */
  cells: (IrrOutcome | null)[][];
};

/** The levered IRR around the deal's exit cap and rent growth, unclamped. */
export function calculateSensitivity(inputs: DealInputs): Sensitivity {
  const exitCapPcts = EXIT_CAP_OFFSETS_PCT.map(
    offset => inputs.exitCapPct + offset,
  );
  const rentGrowthPcts = RENT_GROWTH_OFFSETS_PCT.map(
    offset => inputs.rentGrowthPct + offset,
  );

  // Neither axis changes the loan, and the exit cap changes only the sale.
  const {equity, loanAmount} = calculateCapitalization(inputs);
  const loanSchedule = calculateLoanSchedule(inputs, loanAmount);
  const scenarios = rentGrowthPcts.map(rentGrowthPct => {
    const scenarioInputs = {...inputs, rentGrowthPct};
    const years = projectYears(scenarioInputs, loanSchedule);
    return {
      years,
      annualCashFlows: years.map(row => row.leveredCF),
      exitNoi: calculateExitNoi(scenarioInputs),
    };
  });

  const cells = exitCapPcts.map(exitCapPct =>
    scenarios.map(({years, annualCashFlows, exitNoi}) => {
      if (exitCapPct <= 0) {
        return null;
      }
      const sale = calculateSale(
        years,
        exitNoi,
        exitCapPct,
        inputs.saleCostPct,
      );
      return calculateIrrOutcome(
        buildCashFlowSeries(equity, annualCashFlows, sale.netSaleProceeds),
      );
    }),
  );
  const leveredIrrs = cells.map(row => row.map(cell => cell?.irr ?? null));
  return {exitCapPcts, rentGrowthPcts, leveredIrrs, cells};
}
