import fc from 'fast-check';
import {createSavedDealForm} from '../../../src/domain/dealForm/dealForm';
import {
  fixEstimates,
  normalizeField,
  switchBasis,
} from '../../../src/domain/dealForm/formUpdates';
import {INPUT_KEYS} from '../../../src/domain/inputFields';
import {dealInputsArbitrary} from '../../support/dealArbitraries';
import {buildDeal} from '../../support/dealBuilders';
import {buildForm, getContent, setFieldTexts} from './formBuilders';

const BASIS_SWITCHES = [
  ['incomeBasis', 'perUnit'],
  ['incomeBasis', 'annualTotal'],
  ['expenseBasis', 'perUnit'],
  ['expenseBasis', 'annualTotal'],
  ['expenseBasis', 'percentOfIncome'],
] as const;

test('no sequence of basis switches changes an input', () => {
  fc.assert(
    fc.property(
      dealInputsArbitrary,
      fc.array(fc.constantFrom(...BASIS_SWITCHES)),
      (inputs, switches) => {
        let form = createSavedDealForm(buildDeal({inputs}));
        for (const [group, basis] of switches) {
          form = INPUT_KEYS.reduce(
            normalizeField,
            switchBasis(form, group, basis) ?? form,
          );

          expect(getContent(form).inputs).toEqual(inputs);
        }
      },
    ),
    {seed: 7, numRuns: 500},
  );
});

test.each([
  ['annualTotal', '300K', {units: '40'}, 7500],
  ['percentOfIncome', '40', {avgMonthlyRent: '2000'}, 9120],
  ['percentOfIncome', '40', {vacancyPct: '100'}, 0],
] as const)(
  'expenses typed as %s "%s" stay fixed after %j',
  (basis, text, laterTexts, expectedPerUnit) => {
    const form = setFieldTexts(
      switchBasis(buildForm(), 'expenseBasis', basis),
      {opexPerUnitYr: text, ...laterTexts},
    );

    expect(form.entries.opexPerUnitYr.text).toBe(text);
    expect(getContent(form).inputs.opexPerUnitYr).toBeCloseTo(
      expectedPerUnit,
      8,
    );
  },
);

test('a total can be typed before the units', () => {
  const form = switchBasis(
    buildForm({units: '', avgMonthlyRent: ''}),
    'incomeBasis',
    'annualTotal',
  );

  const {inputs} = getContent(
    setFieldTexts(form, {avgMonthlyRent: '1.2M', units: '40'}),
  );

  expect(inputs.avgMonthlyRent).toBe(2500);
});

test.each([
  ['annualTotal', {units: ''}],
  ['percentOfIncome', {avgMonthlyRent: ''}],
  ['percentOfIncome', {vacancyPct: '100'}],
  ['annualTotal', {opexPerUnitYr: '6x'}],
] as const)('expenses cannot be converted to %s with %j', (basis, texts) => {
  const form = buildForm({opexPerUnitYr: '6000', ...texts});

  expect(switchBasis(form, 'expenseBasis', basis)).toBeNull();
});

test.each([
  ['live', buildForm()],
  ['fixed', fixEstimates(buildForm())],
])(
  'a %s estimate keeps its value and its mark in another basis',
  (_title, form) => {
    expect(
      getContent(switchBasis(form, 'expenseBasis', 'percentOfIncome')),
    ).toMatchObject({
      inputs: {opexPerUnitYr: 9234},
      estimatedInputs: ['opexPerUnitYr', 'exitCapPct'],
    });
  },
);

test.each(['perUnit', 'annualTotal', 'percentOfIncome'] as const)(
  'fixing the estimates changes no result in the %s basis',
  basis => {
    const form = switchBasis(
      buildForm({avgMonthlyRent: '1447.37'}),
      'expenseBasis',
      basis,
    );

    expect(getContent(fixEstimates(form))).toEqual(getContent(form));
  },
);
