import type {DealContent, EstimableInputKey} from '../deal';
import {INPUT_FIELDS, type FieldDefinition} from '../inputFields';
import {roundToDigits} from '../rounding';
import {calculateGoingInCapRate} from './dealResults';
import {
  calculateInPlaceEgiPerUnit,
  type IncomeInputs,
  type InPlaceInputs,
} from './operations';

export {calculateInPlaceEgiPerUnit};

const ESTIMATED_EXPENSE_RATIO = 0.45;
const EXIT_CAP_SPREAD_PCT = 0.5;
/** The exit cap estimate is a multiple of 0.05 points. */
const EXIT_CAP_STEPS_PER_POINT = 20;

/** An estimate within this fraction of the current one is not outdated. */
const ESTIMATE_TOLERANCE = 0.01;

function clampToField(value: number, field: FieldDefinition): number {
  return Math.min(Math.max(value, field.min), field.max);
}

/** 45% of in-place EGI per unit, in whole currency units. */
export function estimateOpexPerUnitYr(inputs: IncomeInputs): number {
  const opex = calculateInPlaceEgiPerUnit(inputs) * ESTIMATED_EXPENSE_RATIO;
  return roundToDigits(clampToField(opex, INPUT_FIELDS.opexPerUnitYr), 0);
}

/** The going-in cap rate plus 0.50 points, rounded to 0.05. */
export function estimateExitCapPct(inputs: InPlaceInputs): number {
  const goingInCapPct = (calculateGoingInCapRate(inputs) ?? 0) * 100;
  const exitCapPct = clampToField(
    goingInCapPct + EXIT_CAP_SPREAD_PCT,
    INPUT_FIELDS.exitCapPct,
  );
  const stepCount = roundToDigits(exitCapPct * EXIT_CAP_STEPS_PER_POINT, 0);
  return stepCount / EXIT_CAP_STEPS_PER_POINT;
}

/** Returns the deal's estimates that its other inputs no longer give. */
export function findOutdatedEstimates({
  inputs,
  estimatedInputs = [],
}: Pick<DealContent, 'inputs' | 'estimatedInputs'>): EstimableInputKey[] {
  const opexPerUnitYr = estimatedInputs.includes('opexPerUnitYr')
    ? estimateOpexPerUnitYr(inputs)
    : inputs.opexPerUnitYr;
  const exitCapPct = estimateExitCapPct({...inputs, opexPerUnitYr});
  const currentEstimates = {opexPerUnitYr, exitCapPct};
  return estimatedInputs.filter(
    key =>
      Math.abs(inputs[key] - currentEstimates[key]) >
      currentEstimates[key] * ESTIMATE_TOLERANCE,
  );
}
