import {screen} from '@testing-library/react-native';
import {
  buildCaseDeal,
  queryButton,
  queryHeading,
  renderResults,
} from '../../support/proScreens';
import {
  pressButton,
  readStoredDeals,
  replaceFieldText,
} from '../../support/renderApp';

const PRICE_LABEL = 'Most you can pay for a 12% IRR';

async function openUnsavedResults() {
  await pressButton('Edit');
  await pressButton('View results');
}

describe.each([
  ['saved', async () => {}],
  ['unsaved', openUnsavedResults],
])('on %s Results', (_kind, openResults) => {
  async function renderHarborRow(overrides = {}) {
    const deal = buildCaseDeal('Harbor Row', overrides);
    const services = await renderResults(deal);
    await openResults();
    return {deal, services};
  }

  test('"Try price" says what it replaced', async () => {
    await renderHarborRow();

    await pressButton('Try price');

    expect(
      screen.getByText(
        'Purchase price $23,818,000, was $26,000,000 LTV 64%, was 75%',
      ),
    ).toBeOnTheScreen();
  });

  test('Undo restores what "Try price" replaced', async () => {
    const {deal, services} = await renderHarborRow();
    await pressButton('Try price');

    await pressButton('Undo');
    await pressButton('Save');

    expect(readStoredDeals(services)[0].inputs).toEqual(deal.inputs);
  });

  test('"Try price" gives an unsaved deal that meets the target', async () => {
    const {deal, services} = await renderHarborRow();
    expect(
      screen.getByLabelText(`${PRICE_LABEL}: $23,818,000`),
    ).toBeOnTheScreen();

    await pressButton('Try price');
    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue(
      '23,818,000',
    );
    await pressButton('View results');

    expect(queryButton('Levered IRR, 12.0%')).toBeOnTheScreen();
    expect(screen.getByText('Meets 12% target')).toBeOnTheScreen();
    expect(readStoredDeals(services)).toEqual([deal]);
  });

  test('"Try loan" gives a deal that meets the DSCR target, saved in place', async () => {
    const {deal, services} = await renderHarborRow();
    expect(
      screen.getByLabelText('Loan the income supports at 1.25x: $15,250,000'),
    ).toBeOnTheScreen();

    await pressButton('Try loan');
    await pressButton('Save');

    expect(queryButton('Lender DSCR, 1.25x')).toBeOnTheScreen();
    expect(readStoredDeals(services)).toMatchObject([
      {id: deal.id, inputs: {...deal.inputs, ltvPct: 58.6}},
    ]);
  });

  test("asks for the user's own exit cap before it shows a price", async () => {
    await renderHarborRow({estimatedInputs: ['exitCapPct']});
    expect(screen.getByText('Based on 1 estimate')).toBeOnTheScreen();
    expect(screen.getByLabelText(`${PRICE_LABEL}: —`)).toBeOnTheScreen();
    expect(queryButton('Try price')).toBeNull();

    await pressButton('Enter exit cap');
    await replaceFieldText('Exit cap rate', '5.50');
    await pressButton('View results');

    expect(
      screen.getByLabelText(`${PRICE_LABEL}: $23,818,000`),
    ).toBeOnTheScreen();
  });
});

test('"Try price" keeps the other unsaved input', async () => {
  await renderResults(buildCaseDeal('Harbor Row'));
  await pressButton('Edit');
  await replaceFieldText('Deal name', 'Second offer');
  await pressButton('View results');

  await pressButton('Try price');

  expect(screen.getByLabelText('Deal name')).toHaveDisplayValue('Second offer');
});

test('leaving a tried price asks first', async () => {
  await renderResults(buildCaseDeal('Harbor Row'));
  await pressButton('Try price');

  await pressButton('Cancel');

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['no debt', 'Try loan', 'This deal has no loan. Enter an LTV to size one.'],
  ['100% vacancy', 'Try price', 'The income does not support a loan.'],
])('%s has a reason instead of "%s"', async (caseName, buttonName, reason) => {
  await renderResults(buildCaseDeal(caseName));

  expect(queryButton(buttonName)).toBeNull();
  expect(screen.getAllByText(reason)[0]).toBeOnTheScreen();
});
