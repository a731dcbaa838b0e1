import {screen} from '@testing-library/react-native';
import {
  buildCaseDeal,
  getGroupText,
  queryButton,
  queryHeading,
  renderResults,
} from '../../support/proScreens';
import {pressButton, pressControl} from '../../support/renderApp';

// Expected figures are those of test/fixtures/deals.json, rounded for display.

function renderCase(caseName, options = {}) {
  return renderResults(buildCaseDeal(caseName), options);
}

function expectMetrics(names) {
  expect(names.filter(name => queryButton(name) === null)).toEqual([]);
}

function expectRows(amountsByLabel) {
  for (const [label, amount] of Object.entries(amountsByLabel)) {
    expect(getGroupText(label)).toBe(`${label} ${amount}`);
  }
}

describe('the free calculator', () => {
  beforeEach(() => renderCase('Harbor Row'));

  test('shows the seven returns', () => {
    expectMetrics([
      'Levered IRR, 9.3%',
      'Unlevered IRR, 6.8%',
      'Equity multiple, 1.79x',
      'Cash-on-cash Y1, 3.0%',
      'DSCR Y1, 1.22x',
      'AFFO yield Y1, 3.0%',
      'Total profit, $5.72M',
    ]);
  });

  test('shows the key ratios', () => {
    expectMetrics([
      'Cap rate, 5.25%',
      'Price per unit, $216,667',
      'Expense ratio, 44.1%',
      'Debt yield, 7.0%',
      'Lender DSCR, 0.98x',
      'Lowest DSCR, 1.09x',
      'Break-even occupancy, 85.5%',
      'Break-even exit cap, 6.80%',
    ]);
    expect(queryButton(/^Yield on cost/)).toBeNull();
  });

  test('shows the Year 1 operating summary', () => {
    expectRows({
      'Gross potential rent (GPR)': '$2,448,000',
      'Other income': '$122,400',
      Vacancy: '−$128,520',
      'Effective gross income (EGI)': '$2,441,880',
      'Operating expenses (OpEx)': '−$1,076,880',
      'Net operating income (NOI)': '$1,365,000',
      'Debt service': '−$1,121,250',
      'Capex reserve': '−$30,000',
      'Cash flow': '$213,750',
    });
  });

  test('shows the capital stack', () => {
    expectRows({
      'Senior debt · 73.0%': '$19,500,000',
      'Equity · 27.0%': '$7,215,000',
    });
  });

  test('shows Sources & Uses', () => {
    expectRows({
      'Senior debt': '$19,500,000',
      Equity: '$7,215,000',
      'Total sources': '$26,715,000',
      'Purchase price': '$26,000,000',
      'Closing costs': '$520,000',
      'Loan fee': '$195,000',
      'Total uses': '$26,715,000',
    });
  });

  test('warns about the loan and the leverage, most severe first', () => {
    expect(
      screen
        .getAllByText(/^(Lender DSCR is|Debt costs)/)
        .map(text => text.props.children),
    ).toEqual([
      'Lender DSCR is 0.98x, under your 1.25x minimum.',
      'Debt costs 5.75% a year; the property yields 5.25%.',
    ]);
  });

  test("explains a ratio with the deal's figures", async () => {
    await pressButton('Cap rate, 5.25%');
    expect(
      screen.getByText('$1,365,000 ÷ $26,000,000 = 5.25%'),
    ).toBeOnTheScreen();

    await pressButton('Done');

    expect(queryHeading('Cap rate: 5.25%')).toBeNull();
  });
});

describe('the Pro analysis', () => {
  test.each([
    [true, true],
    [false, false],
  ])(
    'with isPro %s, its presence in the rendered tree is %s',
    async (isPro, expected) => {
      await renderCase('Harbor Row', {isPro});
      const tree = screen.UNSAFE_root.findAll(
        node => typeof node.type === 'string',
      )
        .flatMap(node => [...node.children, ...Object.values(node.props)])
        .filter(value => typeof value === 'string')
        .join('\n');

      // Year 1 FFO, Year 3 NOI, a chart label, the sale and two grid cells.
      const proFigures = [
        '243,750',
        '1,448,1',
        '$297K',
        '11,508,59',
        '21.0%',
        '12.7%',
      ];
      expect(proFigures.map(figure => tree.includes(figure))).toEqual(
        proFigures.map(() => expected),
      );
    },
  );

  test('shows the operating summary of the selected year', async () => {
    await renderCase('Harbor Row', {isPro: true});

    await pressControl('radio', 'Year 7');

    expect(queryHeading('Year 7 operating summary')).toBeOnTheScreen();
    expectRows({
      'Gross potential rent (GPR)': '$2,923,040',
      'Net operating income (NOI)': '$1,629,881',
      'Debt service': '−$1,365,560',
    });
  });

  test('breaks out FFO, AFFO and the sale', async () => {
    await renderCase('Harbor Row', {isPro: true});

    expect(screen.getByLabelText('FFO, Year 1: 243,750')).toBeOnTheScreen();
    expect(screen.getByLabelText('AFFO, Year 1: 213,750')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Principal, Year 7: −297,959'),
    ).toBeOnTheScreen();
    expectRows({'Loan payoff': '−$18,404,177'});
  });

  test('names the axes and the standing of each grid cell', async () => {
    await renderCase('Harbor Row', {isPro: true});

    for (const label of [
      'Exit cap 5.00%, rent growth 5.0%: 21.0%, Meets target',
      'Exit cap 5.50%, rent growth 3.0%: 9.3%, Below target, this deal',
      'Exit cap 6.00%, rent growth 1.0%: −12.7%, Loses money',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test.each([
    ['one-year hold', 0],
    ['fifteen-year hold with falling rents', 15],
  ])('a %s has %i years to select', async (caseName, expectedCount) => {
    await renderCase(caseName, {isPro: true});

    expect(screen.queryAllByRole('radio')).toHaveLength(expectedCount);
  });

  test('gives the cause of an n/a in the grid', async () => {
    await renderCase('100% vacancy', {isPro: true});

    expect(
      screen.getByText('n/a: The equity is not recovered'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['Alder Flats', 'Meets 12% target'],
  ['Harbor Row', 'Below 12% target'],
  ['negative cash flow in every year', 'Loses money'],
])('%s has the badge "%s"', async (caseName, expectedBadge) => {
  await renderCase(caseName);

  expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
});

test.each([
  ['no debt', 'DSCR Y1, —'],
  ['Juniper Court', 'Yield on cost, 7.08%'],
  ['100% vacancy', 'Levered IRR, n/a, The equity is not recovered'],
  ['root above 1000%', 'Levered IRR, n/a, Above 1000%'],
  [
    'negative cash flow in every year',
    'Equity multiple, 1.86x, 0.78x counting $2.75M more cash',
  ],
])('%s reads "%s"', async (caseName, expectedName) => {
  await renderCase(caseName);

  expectMetrics([expectedName]);
});

test('explains why an IRR is n/a', async () => {
  await renderCase('100% vacancy');

  await pressButton(/^Levered IRR/);

  expect(screen.getByText(/pays back less than it takes/)).toBeOnTheScreen();
});

test("shows a deal's notes", async () => {
  await renderResults(buildCaseDeal('Alder Flats', {notes: 'Roof is new.'}));

  expect(screen.getByText('Roof is new.')).toBeOnTheScreen();
});
