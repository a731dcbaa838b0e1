import type {DealInputs, InputKey, Targets} from './deal';
import {ESTIMABLE_INPUT_KEYS} from './deal';
import {countCodePoints} from './dealName';
import {isValidFieldValue} from './dealSchema';
import {INPUT_FIELDS, INPUT_KEYS, TARGET_FIELDS} from './inputFields';
import {getJsonFields} from './serialization';

export type Settings = {
  /** For display only: no amount is converted. */
  currencySymbol: string;
  /** The user's overrides of `STANDARD_ASSUMPTIONS` for new deals. */
  defaults: Partial<DealInputs>;
  targets: Targets;
};

export const DEFAULT_SETTINGS: Settings = {
  currencySymbol: '$',
  defaults: {},
  targets: {targetIrrPct: 12, targetDscr: 1.25},
};

/** The inputs of a new deal for which the user has set no default. */
export const STANDARD_ASSUMPTIONS: Partial<DealInputs> = {
  closingCostPct: 2,
  capexBudget: 0,
  otherIncomeMonthly: 0,
  vacancyPct: 5,
  rentGrowthPct: 3,
  opexGrowthPct: 3,
  capexReservePerUnitYr: 250,
  ltvPct: 65,
  ratePct: 6,
  amortYears: 30,
  ioYears: 0,
  loanFeePct: 1,
  holdYears: 5,
  saleCostPct: 2,
};

/** The inputs for which the user can set a default, in the editor's order. */
export const DEFAULTABLE_INPUT_KEYS: readonly InputKey[] = INPUT_KEYS.filter(
  key =>
    key in STANDARD_ASSUMPTIONS ||
    ESTIMABLE_INPUT_KEYS.some(estimableKey => estimableKey === key),
);

/** In code points. */
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;

/** A digit in `symbol` would read as part of the amount. */
export function isValidCurrencySymbol(symbol: string): boolean {
  return (
    symbol.trim() !== '' &&
    countCodePoints(symbol) <= MAX_CURRENCY_SYMBOL_LENGTH &&
    !/[\d\p{Cc}]/u.test(symbol)
  );
}

function parseDefaults(json: unknown): Partial<DealInputs> {
  const fields = getJsonFields(json);
  const defaults: Partial<DealInputs> = {};
  for (const key of DEFAULTABLE_INPUT_KEYS) {
    const value = fields[key];
    if (isValidFieldValue(INPUT_FIELDS[key], value)) {
      defaults[key] = value;
    }
  }
  return defaults;
}

function parseTarget(json: unknown, key: keyof Targets): number {
  const value = getJsonFields(json)[key];
  return isValidFieldValue(TARGET_FIELDS[key], value)
    ? value
    : DEFAULT_SETTINGS.targets[key];
}

/** Replaces each missing or invalid field of `json` with its default. */
export function parseSettings(json: unknown): Settings {
  const {currencySymbol, defaults, targets} = getJsonFields(json);
  return {
    currencySymbol:
      typeof currencySymbol === 'string' &&
      isValidCurrencySymbol(currencySymbol)
        ? currencySymbol
        : DEFAULT_SETTINGS.currencySymbol,
    defaults: parseDefaults(defaults),
    targets: {
      targetIrrPct: parseTarget(targets, 'targetIrrPct'),
      targetDscr: parseTarget(targets, 'targetDscr'),
    },
  };
}
