import {
  DEAL_SCHEMA_VERSION,
  type Deal,
  type DealInputs,
  type Targets,
} from '../../src/domain/deal';
import fixture from '../fixtures/deals.json';

type DealOverrides = Partial<Omit<Deal, 'inputs'>> & {
  inputs?: Partial<DealInputs>;
};

const BASE_CASE_NAME = 'Alder Flats';
const BASE_TIMESTAMP = '2026-01-15T12:00:00.000Z';

let builtDealCount = 0;

/** A copy of the inputs of a case in test/fixtures/deals.json. */
export function getCaseInputs(caseName: string): DealInputs {
  const dealCase = fixture.cases.find(({name}) => name === caseName);
  if (!dealCase) {
    throw new Error(`deals.json has no case with caseName "${caseName}".`);
  }
  return {...dealCase.inputs};
}

/** The inputs of Alder Flats, with `overrides` applied. */
export function buildInputs(overrides: Partial<DealInputs> = {}): DealInputs {
  return {...getCaseInputs(BASE_CASE_NAME), ...overrides};
}

/** Alder Flats under a unique id, with `overrides` applied. */
export function buildDeal(overrides: DealOverrides = {}): Deal {
  builtDealCount += 1;
  return {
    id: `built-deal-${builtDealCount}`,
    name: BASE_CASE_NAME,
    createdAt: BASE_TIMESTAMP,
    updatedAt: BASE_TIMESTAMP,
    schemaVersion: DEAL_SCHEMA_VERSION,
    ...overrides,
    inputs: buildInputs(overrides.inputs),
  };
}

/** The targets of every case in test/fixtures/deals.json. */
export const CASE_TARGETS: Targets = {targetIrrPct: 12, targetDscr: 1.25};
