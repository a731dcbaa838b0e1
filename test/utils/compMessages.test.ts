import {describeCompExclusions} from '../../src/utils/compMessages';
import {buildInputs} from '../support/dealBuilders';

test.each([
  [[{}, {}], []],
  [[{amortYears: 0}, {amortYears: 0}], []],
  [[{}, {ltvPct: 0}], ['Loan terms leave out 1 deal with no loan.']],
  [[{}, {amortYears: 0}], ['Amortization leaves out 1 interest-only loan.']],
  [
    [{ltvPct: 0}, {ltvPct: 0}],
    ['None of these deals has a loan, so loan terms are not averaged.'],
  ],
])('describes the comps %j as %j', (overridesList, expected) => {
  expect(describeCompExclusions(overridesList.map(buildInputs))).toEqual(
    expected,
  );
});
