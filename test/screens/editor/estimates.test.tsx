import {screen} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {
  getField,
  openNewEditor,
  openSavedEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {
  fillFields,
  pressButton,
  readStoredDeals,
} from '../../support/renderApp';

const estimatedDeal = buildDeal({
  estimatedInputs: ['opexPerUnitYr', 'exitCapPct'],
});

test('blank fields show their estimates, marked as such', async () => {
  await openNewEditor(REQUIRED_TEXTS);

  expect(getField('Operating expenses')).toHaveProp('placeholder', '9,234');
  expect(screen.getByText('Estimate: 45% of income')).toBeOnTheScreen();
  // The going-in cap rate is 5.643%.
  expect(getField('Exit cap rate')).toHaveProp('placeholder', '6.15');
  expect(screen.getByText('Estimate: cap rate + 0.50')).toBeOnTheScreen();
});

test('estimates follow the other fields before Results opens', async () => {
  await openNewEditor(REQUIRED_TEXTS);

  await fillFields({'Average rent': '2000'});

  expect(getField('Operating expenses')).toHaveProp('placeholder', '10,260');
  expect(getField('Exit cap rate')).toHaveProp('placeholder', '6.75');
});

test.each(['View results', 'Save'])(
  'estimates stay fixed and marked after "%s"',
  async buttonName => {
    await openNewEditor(REQUIRED_TEXTS);
    await pressButton(buttonName);
    await pressButton('Edit');

    await fillFields({'Average rent': '2000'});

    expect(getField('Operating expenses')).toHaveDisplayValue('9,234');
    expect(getField('Exit cap rate')).toHaveDisplayValue('6.15');
    expect(screen.getAllByText('Estimate from earlier figures').length).toBe(2);
  },
);

test("confirming an estimate saves it as the user's own value", async () => {
  const services = await openNewEditor(REQUIRED_TEXTS);

  await pressButton('Confirm exit cap rate');
  await pressButton('Save');

  expect(readStoredDeals(services)).toMatchObject([
    {inputs: {exitCapPct: 6.15}, estimatedInputs: ['opexPerUnitYr']},
  ]);
});

test('typing over a saved estimate removes its mark', async () => {
  const services = await openSavedEditor(estimatedDeal);

  await fillFields({'Operating expenses': '7000'});
  await pressButton('Save');

  expect(readStoredDeals(services)).toMatchObject([
    {inputs: {opexPerUnitYr: 7000}, estimatedInputs: ['exitCapPct']},
  ]);
});
