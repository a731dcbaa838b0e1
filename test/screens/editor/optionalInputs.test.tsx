import {screen, within} from '@testing-library/react-native';
import {buildDeal, getCaseInputs} from '../../support/dealBuilders';
import {
  getField,
  getSummaryStrip,
  openNewEditor,
  openSavedEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {
  advanceTimers,
  createUser,
  fillFields,
  pressButton,
  readStoredDeals,
} from '../../support/renderApp';

function getBasisOption(groupLabel, name) {
  return within(screen.getByLabelText(groupLabel)).getByRole('radio', {name});
}

async function selectBasis(groupLabel, name) {
  await createUser().press(getBasisOption(groupLabel, name));
  await advanceTimers();
}

describe('the renovation premium', () => {
  const renovationInputs = getCaseInputs('Juniper Court');
  const {rentPremiumMonthly, renovationYears, ...plainInputs} =
    renovationInputs;

  test('is hidden until it is added, and then raises the returns', async () => {
    const services = await openSavedEditor(buildDeal({inputs: plainInputs}));
    expect(screen.queryByLabelText('Renovation premium')).toBeNull();

    await pressButton('Add renovation premium');
    await fillFields({'Renovation premium': '175', 'Renovation period': '2'});
    expect(getSummaryStrip()).toHaveAccessibleName(/Levered IRR 13\.6%/);
    await pressButton('Save');

    expect(readStoredDeals(services)[0].inputs).toEqual(renovationInputs);
  });

  test('leaves the deal when it is removed', async () => {
    const services = await openSavedEditor(
      buildDeal({inputs: renovationInputs}),
    );
    expect(getField('Renovation premium')).toHaveDisplayValue('175');

    await pressButton('Remove renovation premium');
    await pressButton('Save');

    expect(readStoredDeals(services)[0].inputs).toEqual(plainInputs);
  });
});

describe('entry bases', () => {
  test('an annual total stays as typed, and is saved per unit', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);
    await selectBasis('Income basis', 'Annual total');

    await fillFields({'Average rent': '1.2M', Units: '40'});
    expect(getField('Average rent')).toHaveDisplayValue('1,200,000');
    await pressButton('Save');

    expect(readStoredDeals(services)[0].inputs.avgMonthlyRent).toBe(2500);
  });

  test('switching converts the text and keeps the summary', async () => {
    await openSavedEditor();
    const summary = getSummaryStrip().props.accessibilityLabel;

    await selectBasis('Income basis', 'Annual total');
    await selectBasis('Expense basis', '% of income');

    expect(getField('Average rent')).toHaveDisplayValue('2,010,240');
    expect(getField('Operating expenses')).toHaveDisplayValue('40.05');
    expect(getSummaryStrip()).toHaveAccessibleName(summary);
  });

  test('a typed percentage of income cannot exceed 100', async () => {
    await openNewEditor(REQUIRED_TEXTS);
    await selectBasis('Expense basis', '% of income');

    await fillFields({'Operating expenses': '6000'});

    expect(screen.getByText('Enter 100% or less')).toBeOnTheScreen();
  });

  test('an estimate is shown in the selected basis', async () => {
    await openNewEditor(REQUIRED_TEXTS);

    await selectBasis('Expense basis', 'Annual total');

    expect(getField('Operating expenses')).toHaveProp('placeholder', '461,700');
  });

  test.each([
    [
      {'Average rent': '1800'},
      'Income basis',
      'Annual total',
      /enter the units and/,
    ],
    [
      {'Operating expenses': '6000'},
      'Expense basis',
      '% of income',
      /the units, the rent/,
    ],
    [
      {...REQUIRED_TEXTS, 'Operating expenses': '6000', Vacancy: '100'},
      'Expense basis',
      '% of income',
      /there is no income/,
    ],
  ])(
    'a switch that cannot convert %j says why',
    async (texts, groupLabel, name, message) => {
      await openNewEditor(texts);

      await selectBasis(groupLabel, name);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getBasisOption(groupLabel, 'Per unit')).toBeChecked();
    },
  );
});

describe('notes', () => {
  test('are saved and shown on Results', async () => {
    await openSavedEditor();

    await fillFields({Notes: 'Roof replaced in 2021'});
    await pressButton('Save');

    expect(screen.getByText('Roof replaced in 2021')).toBeOnTheScreen();
  });

  test('leave the deal when they are cleared', async () => {
    const services = await openSavedEditor(buildDeal({notes: 'Old boiler'}));

    await fillFields({Notes: ''});
    await pressButton('Save');

    expect(readStoredDeals(services)[0]).not.toHaveProperty('notes');
  });
});
