import {
  DEAL_SCHEMA_VERSION,
  type Deal,
  type DealContent,
  type DealInputs,
} from '../src/domain/deal';
import referenceDeals from '../test/fixtures/deals.json';

const NAMED_DEALS: DealContent[] = referenceDeals.cases
  .slice(0, 4)
  .map(({name, inputs}) => ({name, inputs}));

const NAME_PREFIXES = (
  'Aspen,Bayview,Birchwood,Brookside,Canal,Cedar,Copper Creek,Cypress,Elm,' +
  'Fairmont,Foxhall,Granite,Hawthorne,Highland,Ironwood,Lakeshore,Laurel,' +
  'Linden,Magnolia,Maple,Meridian,Mill Pond,Northgate,Oakmont,Orchard,' +
  'Pinecrest,Prairie,Quarry,Redbud,Riverbend,Saddle Ridge,Sycamore,Tamarack,' +
  'Union,Walnut,Westbrook,Willow'
).split(',');

const NAME_SUFFIXES = (
  'Commons,Terrace,Lofts,Gardens,Crossing,Place,Village,Landing,Pointe,Manor,' +
  'Square,Heights,Park,Station,Arms,Residences,Townhomes,Apartments,Mews'
).split(',');

const HOUR_MS = 60 * 60 * 1000;
const UPDATE_INTERVAL_MS = 26 * HOUR_MS;
const RANDOM_SEED = 20_270_104;

/** Returns a multiple of `step` from `min` to `max`, both included. */
type PickNumber = (min: number, max: number, step: number) => number;

/** The Park-Miller generator. */
function createNumberPicker(seed: number): PickNumber {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max, step) => {
    state = (state * 48_271) % modulus;
    const stepCount = Math.round((max - min) / step) + 1;
    const value = min + Math.floor((state / modulus) * stepCount) * step;
    return Number(value.toFixed(2));
  };
}

/** The list lengths are coprime, so each pair occurs once in each phase. */
function buildName(index: number): string {
  const prefix = NAME_PREFIXES[index % NAME_PREFIXES.length];
  const suffix = NAME_SUFFIXES[index % NAME_SUFFIXES.length];
  const pairCount = NAME_PREFIXES.length * NAME_SUFFIXES.length;
  const phase = Math.floor(index / pairCount) + 1;
  return `${prefix} ${suffix}${phase > 1 ? ` Phase ${phase}` : ''}`;
}

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** The price follows from the income and a market cap rate. */
function generateInputs(pickNumber: PickNumber): DealInputs {
  const units = pickNumber(8, 240, 2);
  const avgMonthlyRent = pickNumber(950, 2600, 5);
  const otherIncomeMonthly = pickNumber(0, 120, 5);
  const vacancyPct = pickNumber(4, 8, 0.5);
  const incomePerUnit =
    (avgMonthlyRent + otherIncomeMonthly) * 12 * (1 - vacancyPct / 100);
  const expenseRatio = pickNumber(0.38, 0.52, 0.01);
  const opexPerUnitYr = roundToMultiple(incomePerUnit * expenseRatio, 50);
  const capRatePct = pickNumber(5.25, 7.5, 0.25);
  const noi = (incomePerUnit - opexPerUnitYr) * units;
  return {
    price: roundToMultiple(noi / (capRatePct / 100), 25_000),
    units,
    closingCostPct: pickNumber(1.5, 3, 0.5),
    capexBudget: units * pickNumber(0, 6000, 500),
    avgMonthlyRent,
    otherIncomeMonthly,
    vacancyPct,
    rentGrowthPct: pickNumber(2.5, 4, 0.25),
    opexPerUnitYr,
    opexGrowthPct: pickNumber(2.5, 3.5, 0.25),
    capexReservePerUnitYr: pickNumber(250, 350, 50),
    ltvPct: pickNumber(55, 75, 5),
    ratePct: pickNumber(5.25, 6.85, 0.05),
    amortYears: pickNumber(25, 30, 5),
    ioYears: pickNumber(0, 3, 1),
    loanFeePct: pickNumber(0.5, 1.5, 0.25),
    holdYears: pickNumber(4, 10, 1),
    exitCapPct: capRatePct + pickNumber(0, 0.5, 0.25),
    saleCostPct: pickNumber(1.5, 3, 0.5),
  };
}

/** Returns the same deals on every call, newest update first. */
export function createSampleDeals(count: number, now: Date): Deal[] {
  const pickNumber = createNumberPicker(RANDOM_SEED);
  return Array.from({length: count}, (_, index) => {
    const {name, inputs} = NAMED_DEALS[index] ?? {
      name: buildName(index - NAMED_DEALS.length),
      inputs: generateInputs(pickNumber),
    };
    const updateTime = now.getTime() - HOUR_MS - index * UPDATE_INTERVAL_MS;
    return {
      id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name,
      createdAt: new Date(updateTime - 48 * HOUR_MS).toISOString(),
      updatedAt: new Date(updateTime).toISOString(),
      schemaVersion: DEAL_SCHEMA_VERSION,
      inputs,
    };
  });
}
