import type {DealInputs} from '../deal';
import {
  buildCashFlowSeries,
  projectDeal,
  sumAmounts,
  type Capitalization,
  type Sale,
  type YearRow,
} from './cashFlows';
import {calculateIrr} from './irr';
import {calculateInPlaceNoi, type InPlaceInputs} from './operations';
import {calculateRatio} from './ratio';

export type {YearRow};

/**
 * Rates are fractions. The IRRs, the multiple, the yields and the profit are
 * null when `equity` is not positive.
 */
export type DealResults = Capitalization &
  Sale & {
    years: YearRow[];
    /** Index 0 is closing. The last flow includes the sale. */
    leveredCashFlows: number[];
    unleveredCashFlows: number[];
    /** The sum of the positive levered flows after closing. */
    totalDistributions: number;
    leveredIrr: number | null;
    unleveredIrr: number | null;
    equityMultiple: number | null;
    /** Null when Year 1 has no debt service. */
    dscrY1: number | null;
    cocY1: number | null;
    affoYieldY1: number | null;
    totalProfit: number | null;
  };

/** Null when `leveredCashFlows` does not start with an equity investment. */
export function calculateEquityIrr(
  leveredCashFlows: readonly number[],
): number | null {
  return leveredCashFlows[0] < 0 ? calculateIrr(leveredCashFlows) : null;
}

export function calculateDealResults(inputs: DealInputs): DealResults {
  const {capitalization, years, sale, leveredCashFlows} = projectDeal(inputs);
  const {equity, totalUses} = capitalization;
  const hasEquity = equity > 0;
  const [firstYear] = years;
  const unleveredCashFlows = buildCashFlowSeries(
    totalUses,
    years.map(row => row.unleveredCF),
    sale.salePrice - sale.saleCosts,
  );
  const totalDistributions = sumAmounts(
    leveredCashFlows.slice(1).filter(flow => flow > 0),
  );
  return {
    ...capitalization,
    ...sale,
    years,
    leveredCashFlows,
    unleveredCashFlows,
    totalDistributions,
    leveredIrr: calculateEquityIrr(leveredCashFlows),
    unleveredIrr: hasEquity ? calculateIrr(unleveredCashFlows) : null,
    equityMultiple: calculateRatio(totalDistributions, equity),
    dscrY1: calculateRatio(firstYear.noi, firstYear.debtService),
    cocY1: calculateRatio(firstYear.leveredCF, equity),
    affoYieldY1: calculateRatio(firstYear.affo, equity),
    totalProfit: hasEquity ? sumAmounts(leveredCashFlows) : null,
  };
}

/** Equals `calculateDealResults(inputs).leveredIrr`, without the other figures. */
export function calculateLeveredIrr(inputs: DealInputs): number | null {
  return calculateEquityIrr(projectDeal(inputs).leveredCashFlows);
}

/** In-place NOI ÷ price. Null only when `price` is too small to divide by. */
export function calculateGoingInCapRate(inputs: InPlaceInputs): number | null {
  return calculateRatio(calculateInPlaceNoi(inputs), inputs.price);
}
