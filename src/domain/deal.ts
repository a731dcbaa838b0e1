export const DEAL_SCHEMA_VERSION = 1;

/** Both limits count Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;

/** A field that ends in `Pct` is a percentage: 5 means 5%. */
export type DealInputs = {
  price: number;
  units: number;
  closingCostPct: number;
  capexBudget: number;
  /** Per unit. */
  avgMonthlyRent: number;
  /** Per unit. */
  otherIncomeMonthly: number;
  vacancyPct: number;
  rentGrowthPct: number;
  /** Per unit, averaged over all units, in Year 1 money. Absent means 0. */
  rentPremiumMonthly?: number;
  /** Absent means 1. */
  renovationYears?: number;
  opexPerUnitYr: number;
  opexGrowthPct: number;
  capexReservePerUnitYr: number;
  ltvPct: number;
  ratePct: number;
  /** 0 means interest-only for the whole hold. */
  amortYears: number;
  ioYears: number;
  loanFeePct: number;
  holdYears: number;
  exitCapPct: number;
  saleCostPct: number;
};

export type InputKey = keyof DealInputs;

/** The inputs that the editor estimates while their fields are blank. */
export const ESTIMABLE_INPUT_KEYS = ['opexPerUnitYr', 'exitCapPct'] as const;

export type EstimableInputKey = (typeof ESTIMABLE_INPUT_KEYS)[number];

/** The part of a deal that the user edits. Unused optional fields are absent. */
export type DealContent = {
  name: string;
  inputs: DealInputs;
  notes?: string;
  /** Inputs that hold an estimate that the user has not replaced or confirmed. */
  estimatedInputs?: EstimableInputKey[];
};

export type Deal = DealContent & {
  id: string;
  /** ISO 8601, with any offset. */
  createdAt: string;
  /** ISO 8601, with any offset. */
  updatedAt: string;
  schemaVersion: number;
};

/** The thresholds against which the user screens deals. */
export type Targets = {
  targetIrrPct: number;
  targetDscr: number;
};
