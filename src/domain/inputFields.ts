import type {InputKey, Targets} from './deal';

export type NumericInputType = 'money' | 'decimal' | 'integer';

export type FieldUnit =
  | 'money'
  | 'moneyPerUnitMonth'
  | 'moneyPerUnitYear'
  | 'moneyPerYear'
  | 'percent'
  | 'percentPerYear'
  | 'years'
  | 'count'
  | 'multiple';

export type FieldDefinition = {
  label: string;
  unit: FieldUnit;
  inputType: NumericInputType;
  min: number;
  max: number;
  /** The value must be greater than `min`. */
  isMinExclusive?: boolean;
};

const MAX_TOTAL_AMOUNT = 1e12;
const MAX_PER_UNIT_AMOUNT = 1e7;

function defineMoneyField(label: string, unit: FieldUnit): FieldDefinition {
  const max = unit === 'money' ? MAX_TOTAL_AMOUNT : MAX_PER_UNIT_AMOUNT;
  return {label, unit, inputType: 'money', min: 0, max};
}

function definePercentField(
  label: string,
  min = 0,
  max = 100,
): FieldDefinition {
  return {label, unit: 'percent', inputType: 'decimal', min, max};
}

function defineGrowthField(label: string): FieldDefinition {
  return {...definePercentField(label, -20, 20), unit: 'percentPerYear'};
}

function defineYearsField(
  label: string,
  min: number,
  max: number,
): FieldDefinition {
  return {label, unit: 'years', inputType: 'integer', min, max};
}

/** The label, unit, type and range of each input, in the editor's order. */
export const INPUT_FIELDS: Record<InputKey, FieldDefinition> = {
  price: {...defineMoneyField('Purchase price', 'money'), isMinExclusive: true},
  units: {
    label: 'Units',
    unit: 'count',
    inputType: 'integer',
    min: 1,
    max: 10_000,
  },
  closingCostPct: definePercentField('Closing costs'),
  capexBudget: defineMoneyField('Capex budget', 'money'),
  avgMonthlyRent: {
    ...defineMoneyField('Average rent', 'moneyPerUnitMonth'),
    isMinExclusive: true,
  },
  otherIncomeMonthly: defineMoneyField('Other income', 'moneyPerUnitMonth'),
  vacancyPct: definePercentField('Vacancy'),
  rentGrowthPct: defineGrowthField('Rent growth'),
  rentPremiumMonthly: defineMoneyField(
    'Renovation premium',
    'moneyPerUnitMonth',
  ),
  renovationYears: defineYearsField('Renovation period', 1, 5),
  opexPerUnitYr: defineMoneyField('Operating expenses', 'moneyPerUnitYear'),
  opexGrowthPct: defineGrowthField('Expense growth'),
  capexReservePerUnitYr: defineMoneyField('Capex reserve', 'moneyPerUnitYear'),
  ltvPct: definePercentField('LTV', 0, 90),
  ratePct: definePercentField('Interest rate'),
  amortYears: defineYearsField('Amortization', 0, 40),
  ioYears: defineYearsField('Interest-only period', 0, 40),
  loanFeePct: definePercentField('Loan fee'),
  holdYears: defineYearsField('Hold period', 1, 15),
  exitCapPct: definePercentField('Exit cap rate', 1, 20),
  saleCostPct: definePercentField('Sale costs'),
};

export const INPUT_KEYS = Object.keys(INPUT_FIELDS) as InputKey[];

/** The inputs that a deal may omit. */
export const RENOVATION_INPUT_KEYS: readonly InputKey[] = [
  'rentPremiumMonthly',
  'renovationYears',
];

export type InputSectionTitle =
  'Property' | 'Income' | 'Expenses' | 'Debt' | 'Exit';

export const INPUT_SECTIONS: Record<InputSectionTitle, readonly InputKey[]> = {
  Property: ['price', 'units', 'closingCostPct', 'capexBudget'],
  Income: [
    'avgMonthlyRent',
    'otherIncomeMonthly',
    'vacancyPct',
    'rentGrowthPct',
    ...RENOVATION_INPUT_KEYS,
  ],
  Expenses: ['opexPerUnitYr', 'opexGrowthPct', 'capexReservePerUnitYr'],
  Debt: ['ltvPct', 'ratePct', 'amortYears', 'ioYears', 'loanFeePct'],
  Exit: ['holdYears', 'exitCapPct', 'saleCostPct'],
};

export const TARGET_FIELDS: Record<keyof Targets, FieldDefinition> = {
  targetIrrPct: definePercentField('Target levered IRR', 1, 50),
  targetDscr: {
    label: 'Minimum DSCR',
    unit: 'multiple',
    inputType: 'decimal',
    min: 1,
    max: 3,
  },
};

export type RangeViolation = 'belowMin' | 'aboveMax' | 'notInteger';

/** Returns the rule of `field` that `value` violates. NaN is `belowMin`. */
export function findRangeViolation(
  field: FieldDefinition,
  value: number,
): RangeViolation | null {
  const satisfiesMin = field.isMinExclusive
    ? value > field.min
    : value >= field.min;
  if (!satisfiesMin) {
    return 'belowMin';
  }
  if (value > field.max) {
    return 'aboveMax';
  }
  if (field.inputType === 'integer' && !Number.isInteger(value)) {
    return 'notInteger';
  }
  return null;
}
