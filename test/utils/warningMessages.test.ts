import type {DealInputs} from '../../src/domain/deal';
import {analyzeDeal} from '../../src/domain/underwriting/dealAnalysis';
import {buildWarningMessages} from '../../src/utils/warningMessages';
import {
  buildInputs,
  CASE_TARGETS,
  getCaseInputs,
} from '../support/dealBuilders';

function listSentences(inputs: DealInputs) {
  return buildWarningMessages(analyzeDeal(inputs, CASE_TARGETS), '$').map(
    ({sentence}) => sentence,
  );
}

test.each([
  ['Harbor Row', 'Lender DSCR is 0.98x, under your 1.25x minimum.'],
  ['Harbor Row', 'Debt costs 5.75% a year; the property yields 5.25%.'],
  [
    '100% vacancy',
    'Year 6 NOI is −$300K, so the exit cap gives no meaningful sale price.',
  ],
  [
    'two negative roots',
    'The sale leaves $450K of the $6.50M loan unpaid, which makes the IRR unreliable.',
  ],
  ['two negative roots', 'You would put in another $114K in Year 5.'],
  ['loan repaid before exit', 'You would put in another $4.94M in Years 1–3.'],
  [
    'fifteen-year hold with falling rents',
    'DSCR is 0.86x in Year 15, under your 1.25x minimum.',
  ],
  [
    'no debt',
    'You buy at 7.26% and sell at 5.50%, so the return counts on a stronger market.',
  ],
])('tells the case "%s": %s', (caseName, expected) => {
  expect(listSentences(getCaseInputs(caseName))).toContain(expected);
});

test('lists two years without a range', () => {
  expect(listSentences(buildInputs({amortYears: 2}))[0]).toMatch(
    /in Years 3 and 4\.$/,
  );
});

test('names the premium that has no budget', () => {
  expect(
    listSentences(buildInputs({rentPremiumMonthly: 175, capexBudget: 0})),
  ).toEqual([
    'Rents rise by $175 a month, with no capex budget to pay for the work.',
  ]);
});
