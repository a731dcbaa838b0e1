import fc from 'fast-check';
import {createSavedDealForm} from '../../../src/domain/dealForm/dealForm';
import {evaluateDealForm} from '../../../src/domain/dealForm/formEvaluation';
import {
  normalizeField,
  setFieldText,
} from '../../../src/domain/dealForm/formUpdates';
import {INPUT_KEYS} from '../../../src/domain/inputFields';
import {dealInputsArbitrary} from '../../support/dealArbitraries';
import {buildDeal, buildInputs} from '../../support/dealBuilders';
import {buildForm, getContent} from './formBuilders';

test('opening a deal and leaving each field changes no input', () => {
  fc.assert(
    fc.property(dealInputsArbitrary, inputs => {
      const content = {name: 'Elm Court', inputs};
      const form = INPUT_KEYS.reduce(
        normalizeField,
        createSavedDealForm(buildDeal(content)),
      );

      expect(getContent(form)).toEqual(content);
    }),
    {seed: 7, numRuns: 300},
  );
});

test.each(['price', 'units', 'avgMonthlyRent', 'holdYears', 'ratePct'])(
  'a blank %s is required',
  key => {
    expect(evaluateDealForm(buildForm({[key]: ' '})).errors).toEqual({
      [key]: 'required',
    });
  },
);

test('a blank interest rate is 0 without a loan', () => {
  expect(getContent(buildForm({ltvPct: '0', ratePct: ''})).inputs.ratePct).toBe(
    0,
  );
});

test.each([
  'closingCostPct',
  'capexBudget',
  'otherIncomeMonthly',
  'vacancyPct',
  'rentGrowthPct',
  'opexGrowthPct',
  'capexReservePerUnitYr',
  'ltvPct',
  'amortYears',
  'ioYears',
  'loanFeePct',
  'saleCostPct',
])('a blank %s is 0', key => {
  expect(getContent(buildForm({[key]: ''})).inputs[key]).toBe(0);
});

test('a blank renovation period is absent', () => {
  const {inputs} = getContent(buildForm({rentPremiumMonthly: '150'}));

  expect(inputs).not.toHaveProperty('renovationYears');
});

test('the expense estimate ignores the renovation premium', () => {
  const {inputs} = getContent(buildForm({rentPremiumMonthly: '150'}));

  expect(inputs.opexPerUnitYr).toBe(9234);
});

test.each([
  ['price', '0', 'belowMin'],
  ['price', '1000000000001', 'aboveMax'],
  ['capexBudget', '-1', 'belowMin'],
  ['avgMonthlyRent', '10000001', 'aboveMax'],
  ['units', '10001', 'aboveMax'],
  ['ioYears', '41', 'aboveMax'],
  ['holdYears', '2.5', 'unreadable'],
  ['rentGrowthPct', '-21', 'belowMin'],
  ['exitCapPct', '0.9', 'belowMin'],
])('%s "%s" is %s', (key, text, error) => {
  const {errors, content} = evaluateDealForm(buildForm({[key]: text}));

  expect(errors).toEqual({[key]: error});
  expect(content).toBeNull();
});

test.each([
  ['  ', '50-unit deal'],
  [' Elm Court ', 'Elm Court'],
  ['🏢'.repeat(60), '🏢'.repeat(60)],
])('the name "%s" is saved as "%s"', (name, expectedName) => {
  expect(getContent({...buildForm(), name}).name).toBe(expectedName);
});

test('an automatic name follows the units when the deal is edited', () => {
  const content = {name: '96-unit deal', inputs: buildInputs({units: 96})};

  const form = setFieldText(
    createSavedDealForm(buildDeal(content)),
    'units',
    '80',
  );

  expect(getContent(form).name).toBe('80-unit deal');
});
