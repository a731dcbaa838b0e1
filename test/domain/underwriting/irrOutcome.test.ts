import {
  calculateLeveredIrrOutcome,
  getIrrStanding,
} from '../../../src/domain/underwriting/irrOutcome';
import {buildInputs, getCaseInputs} from '../../support/dealBuilders';

test.each([
  ['100% vacancy', 'equityNotRecovered', 'loss'],
  ['two positive roots and a loss', 'equityNotRecovered', 'loss'],
  ['root below -99%', 'equityNotRecovered', 'loss'],
  ['root above 1000%', 'aboveRange', 'meetsTarget'],
])(
  'gives the case "%s" the cause %s and the standing %s',
  (caseName, nullCause, standing) => {
    const outcome = calculateLeveredIrrOutcome(getCaseInputs(caseName));

    expect(outcome).toEqual({irr: null, nullCause});
    expect(getIrrStanding(outcome, 12)).toBe(standing);
  },
);

test('names missing equity as the cause when the loan exceeds the uses', () => {
  expect(calculateLeveredIrrOutcome(buildInputs({ltvPct: 110})).nullCause).toBe(
    'noEquity',
  );
});

test.each([
  [0.1195, 12, 'meetsTarget'],
  [0.1194, 12, 'belowTarget'],
  [0.1224, 12.24, 'meetsTarget'],
  [-0.0004, 12, 'belowTarget'],
  [-0.0005, 12, 'loss'],
])(
  'rates an IRR of %p against %p percent as %s',
  (irr, targetIrrPct, expected) => {
    expect(getIrrStanding({irr, nullCause: null}, targetIrrPct)).toBe(expected);
  },
);
