import fc from 'fast-check';
import {
  listKeyRatioKeys,
  METRICS,
  type MetricKey,
} from '../../src/constants/metrics';
import {calculateDealFigures} from '../../src/domain/underwriting/dealAnalysis';
import {explainMetric} from '../../src/utils/metricDescriptions';
import {dealInputsArbitrary} from '../support/dealArbitraries';
import {getCaseInputs} from '../support/dealBuilders';

function explainCaseMetric(caseName: string, key: string) {
  return explainMetric(
    key as MetricKey,
    calculateDealFigures(getCaseInputs(caseName)),
    '$',
  );
}

test.each([
  ['cocY1', '$542,851 ÷ $6,527,550 = 8.3%'],
  ['dscrY1', '$1,207,296 ÷ $640,445 = 1.89x'],
  ['affoYieldY1', '($1,207,296 − $640,445 − $24,000) ÷ $6,527,550 = 8.3%'],
  ['goingInCapRate', '$1,207,296 ÷ $16,700,000 = 7.23%'],
  ['pricePerUnit', '$16,700,000 ÷ 96 units = $173,958'],
  ['expenseRatioY1', '$806,400 ÷ $2,013,696 = 40.0%'],
  ['debtYield', '$1,207,296 ÷ $10,855,000 = 11.1%'],
  ['lenderDscr', '($1,207,296 − $24,000) ÷ $772,620 = 1.53x'],
  ['lowestDscr', 'Year 3: $1,280,821 ÷ $772,620 = 1.66x'],
  [
    'breakEvenOccupancyY1',
    '($806,400 + $640,445) ÷ ($2,010,240 + $109,440) = 68.3%',
  ],
])('fills the formula of %s for Alder Flats', (key, expected) => {
  expect(explainCaseMetric('Alder Flats', key).filledFormula).toBe(expected);
});

test.each([
  [
    'leveredIrr',
    '$3,500,000 invested, $1,680,000 of cash flow over 5 years and $6,700,000 from the sale give 21.5%',
  ],
  [
    'unleveredIrr',
    '$10,000,000 invested, $3,630,000 of cash flow over 5 years and $13,200,000 from the sale give 12.3%',
  ],
  ['equityMultiple', '$8,380,000 ÷ $3,500,000 = 2.39x'],
  ['totalProfit', '$1,680,000 + $6,700,000 − $3,500,000 = $4,880,000'],
  ['breakEvenExitCap', '$726,000 × (1 − 0%) ÷ $8,320,000 = 8.73%'],
])('fills the formula of %s for an interest-only loan', (key, expected) => {
  expect(explainCaseMetric('interest-only loan', key).filledFormula).toBe(
    expected,
  );
});

test('leaves the renovation premium out of the cap rate', () => {
  expect(
    explainCaseMetric('Juniper Court', 'goingInCapRate').filledFormula,
  ).toBe('$316,416 ÷ $5,400,000 = 5.86%');
});

test.each([
  ['no debt', 'dscrY1', 'This deal has no loan.'],
  [
    'interest-only loan at a 0% rate',
    'lowestDscr',
    'The loan has no payments to cover.',
  ],
  ['100% vacancy', 'expenseRatioY1', 'The property collects no income.'],
  [
    '100% vacancy',
    'breakEvenExitCap',
    'The sale brings in nothing at any exit cap.',
  ],
])('says why the case "%s" has no %s', (caseName, key, filledFormula) => {
  expect(explainCaseMetric(caseName, key)).toMatchObject({
    value: '—',
    filledFormula,
  });
});

test.each([
  ['100% vacancy', 'leveredIrr', 'n/a', 'The equity is not recovered'],
  ['root above 1000%', 'unleveredIrr', 'n/a', 'Above 1000%'],
  [
    'negative cash flow in every year',
    'equityMultiple',
    '1.86x',
    '0.78x counting $2.75M more cash',
  ],
  ['Alder Flats', 'equityMultiple', '1.71x', null],
  ['Alder Flats', 'leveredIrr', '12.9%', null],
])(
  'gives the case "%s" a %s of %p with the note %p',
  (caseName, key, value, note) => {
    expect(explainCaseMetric(caseName, key)).toMatchObject({value, note});
  },
);

test.each([
  ['Juniper Court', true],
  ['Alder Flats', false],
])('lists yield on cost for %s: %p', (caseName, expected) => {
  expect(
    listKeyRatioKeys(getCaseInputs(caseName)).includes('yieldOnCost'),
  ).toBe(expected);
});

test('writes no NaN, Infinity or undefined for any valid deal', () => {
  fc.assert(
    fc.property(dealInputsArbitrary.map(calculateDealFigures), figures => {
      const texts = (Object.keys(METRICS) as MetricKey[]).flatMap(key =>
        Object.values(explainMetric(key, figures, '$')),
      );

      expect(texts.join(' ')).not.toMatch(/NaN|Infinity|undefined/);
    }),
    {seed: 11, numRuns: 200},
  );
});
