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
