import {analyzeDeal} from '../../src/domain/underwriting/dealAnalysis';
import {
  describeLoanGuide,
  describePriceGuide,
} from '../../src/utils/offerMessages';
import {CASE_TARGETS, getCaseInputs} from '../support/dealBuilders';

function analyzeCase(caseName: string, targets = CASE_TARGETS) {
  return analyzeDeal(getCaseInputs(caseName), targets);
}

test('describes an offer with a smaller loan', () => {
  expect(describePriceGuide(analyzeCase('Harbor Row'), '$')).toEqual({
    label: 'Most you can pay for a 12% IRR',
    value: '$23,818,000',
    details: [
      '8.4% below this price · $198,483 per unit',
      'With the loan cut to 64% LTV',
    ],
    trialInputs: {price: 23_818_000, ltvPct: 64},
  });
});

test('describes an offer at the entered LTV', () => {
  expect(describePriceGuide(analyzeCase('Alder Flats'), '$')).toMatchObject({
    details: ['1.6% above this price · $176,729 per unit'],
    trialInputs: {price: 16_966_000, ltvPct: 65},
  });
});

test('writes "an" before a target that starts with a vowel sound', () => {
  const analysis = analyzeCase('Alder Flats', {
    ...CASE_TARGETS,
    targetIrrPct: 18,
  });

  expect(describePriceGuide(analysis, '$').label).toBe(
    'Most you can pay for an 18% IRR',
  );
});

test('describes the supported loan', () => {
  expect(describeLoanGuide(analyzeCase('Harbor Row'), '$')).toEqual({
    label: 'Loan the income supports at 1.25x',
    value: '$15,250,000',
    details: ['58.6% LTV · you entered $19.50M'],
    trialInputs: {ltvPct: 58.6},
  });
});

test('says when the maximum LTV limits the loan', () => {
  expect(
    describeLoanGuide(analyzeCase('amortizing loan at a 0% rate'), '$'),
  ).toMatchObject({
    value: '$9,000,000',
    details: ['Capped at 90% LTV · you entered $6.50M'],
  });
});

test('gives a reason and nothing to try for an undefined figure', () => {
  expect(describePriceGuide(analyzeCase('100% vacancy'), '$')).toMatchObject({
    value: '—',
    details: ['The income does not support a loan.'],
    trialInputs: null,
  });
});
