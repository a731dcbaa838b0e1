import fc from 'fast-check';
import {
  calculateDealFigures,
  type DealFigures,
} from '../../src/domain/underwriting/dealAnalysis';
import {
  buildCapitalStack,
  buildOperatingSummary,
  buildProfitStatement,
  buildSaleStatement,
  buildSourcesAndUses,
  buildWaterfall,
  type StatementRow,
} from '../../src/utils/statements';
import {
  dealInputsArbitrary,
  realisticInputsArbitrary,
} from '../support/dealArbitraries';
import {buildInputs, getCaseInputs} from '../support/dealBuilders';

const alderFlats = calculateDealFigures(buildInputs());

function listAmounts(rows: StatementRow[]) {
  return rows.map(row => row.amount);
}

function findAmount(rows: StatementRow[], label: string) {
  return rows.find(row => row.label.includes(label))!.amount;
}

function getWaterfallYear(figures: DealFigures, year: number): StatementRow[] {
  return buildWaterfall(figures).map(row => ({
    ...row,
    amount: row.amounts[year - 1],
  }));
}

function expectRowsToAddUp(rows: StatementRow[]) {
  let sum = 0;
  for (const {amount, isTotal} of rows) {
    expect(Number.isInteger(amount)).toBe(true);
    if (isTotal) {
      expect(amount - sum).toBeCloseTo(0);
    } else {
      sum += amount;
    }
  }
}

function assertProperty(check: (figures: DealFigures, year: number) => void) {
  fc.assert(
    fc.property(
      fc.oneof(dealInputsArbitrary, realisticInputsArbitrary),
      fc.nat(),
      (inputs, yearOffset) =>
        check(
          calculateDealFigures(inputs),
          1 + (yearOffset % inputs.holdYears),
        ),
    ),
    {seed: 3, numRuns: 400},
  );
}

test('lists Year 1 from gross rent to cash flow', () => {
  expect(listAmounts(buildOperatingSummary(alderFlats, 1))).toEqual([
    2_010_240, 109_440, -105_984, 2_013_696, -806_400, 1_207_296, -640_445,
    -24_000, 542_851,
  ]);
});

test('lists sources and uses', () => {
  const {sources, uses} = buildSourcesAndUses(alderFlats);

  expect(listAmounts(sources)).toEqual([10_855_000, 6_527_550, 17_382_550]);
  expect(listAmounts(uses)).toEqual([
    16_700_000, 334_000, 108_550, 240_000, 17_382_550,
  ]);
});

test('lists the sale', () => {
  expect(listAmounts(buildSaleStatement(alderFlats))).toEqual([
    19_304_648, -386_093, -10_422_378, 8_496_177,
  ]);
});

test('keeps a level payment level', () => {
  const figures = calculateDealFigures(getCaseInputs('amortizing loan'));

  const payments = [1, 2, 3, 4, 5].map(year =>
    findAmount(buildOperatingSummary(figures, year), 'Debt service'),
  );

  expect(payments).toEqual(Array(5).fill(-467_649));
});

test('shows no interest on a loan at 0%', () => {
  const figures = calculateDealFigures(
    getCaseInputs('amortizing loan at a 0% rate'),
  );

  expect(buildWaterfall(figures)[1]).toMatchObject({
    label: 'Interest',
    amounts: [0, 0, 0, 0, 0],
  });
});

test('splits the capital into 100% when both shares end in a half', () => {
  const {debt, equity} = buildCapitalStack(
    calculateDealFigures({...getCaseInputs('no debt'), ltvPct: 62.45}),
  );

  expect([debt.share, equity.share]).toEqual([0.625, 0.375]);
});

test('every total is the sum of the lines above it', () => {
  assertProperty((figures, year) => {
    [
      ...Object.values(buildSourcesAndUses(figures)),
      buildOperatingSummary(figures, year),
      getWaterfallYear(figures, year),
      buildSaleStatement(figures),
      buildProfitStatement(figures),
    ].forEach(expectRowsToAddUp);
  });
});

test('the operating summary and the waterfall agree', () => {
  assertProperty((figures, year) => {
    const summary = buildOperatingSummary(figures, year);
    const waterfall = getWaterfallYear(figures, year);

    expect(findAmount(summary, 'NOI')).toBe(findAmount(waterfall, 'NOI'));
    expect(findAmount(summary, 'Cash flow')).toBe(
      findAmount(waterfall, 'Levered cash flow'),
    );
  });
});

test('principal and the payoff repay exactly the loan shown', () => {
  assertProperty(figures => {
    const principal = buildWaterfall(figures).find(
      row => row.label === 'Principal',
    )!;
    const payoff = findAmount(buildSaleStatement(figures), 'Loan payoff');

    const balance = principal.amounts.reduce(
      (sum, amount) => sum + amount,
      buildCapitalStack(figures).debt.amount + payoff,
    );

    expect(balance).toBe(0);
  });
});

test('the shares of the capital stack add to 100%', () => {
  assertProperty(figures => {
    const {debt, equity} = buildCapitalStack(figures);

    expect(debt.share + equity.share).toBeCloseTo(1, 12);
  });
});
