import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  getField,
  openNewEditor,
  openSavedEditor,
} from '../../support/editorActions';
import {
  advanceTimers,
  fillFields,
  pressButton,
  readStoredDeals,
} from '../../support/renderApp';

/** Replaces the field's text key by key, pausing after each. It keeps focus. */
async function typeKeys(label, keys) {
  await fireEventAsync(getField(label), 'focus');
  await fireEventAsync.changeText(getField(label), '');
  for (const key of keys) {
    await fireEventAsync.changeText(
      getField(label),
      getField(label).props.value + key,
    );
    await advanceTimers();
  }
}

test.each([
  ['5.05', 5.05],
  ['6,5', 6.5],
  ['5.875', 5.875],
])('typing %s key by key saves %d', async (keys, ratePct) => {
  const services = await openSavedEditor();

  await typeKeys('Interest rate', keys);
  expect(getField('Interest rate')).toHaveDisplayValue(keys);
  await pressButton('Save');

  expect(readStoredDeals(services)[0].inputs.ratePct).toBe(ratePct);
});

test('pasting $1,250,000.00 gives 1,250,000', async () => {
  const services = await openSavedEditor();

  await fillFields({'Purchase price': '$1,250,000.00'});
  expect(getField('Purchase price')).toHaveDisplayValue('1,250,000');
  await pressButton('Save');

  expect(readStoredDeals(services)[0].inputs.price).toBe(1_250_000);
});

test('focus ungroups and selects the text', async () => {
  await openSavedEditor();

  await fireEventAsync(getField('Purchase price'), 'focus');

  expect(getField('Purchase price')).toHaveDisplayValue('16700000');
  expect(getField('Purchase price')).toHaveProp('selection', {
    start: 0,
    end: 8,
  });
});

test('a focused money field keeps its text and shows the parsed amount', async () => {
  await openNewEditor();

  await typeKeys('Purchase price', '12.5m');

  expect(getField('Purchase price')).toHaveDisplayValue('12.5m');
  expect(screen.getByText('$12,500,000')).toBeOnTheScreen();
});

test.each([
  ['Purchase price', '12.5m', '12,500,000'],
  ['Average rent', '1447,5', '1,447.50'],
  ['Interest rate', '6,5 %', '6.5'],
  ['Purchase price', '4,125M', '4,125M'],
])('on blur, %s shows "%s" as "%s"', async (label, text, expectedText) => {
  await openNewEditor({[label]: text});

  expect(getField(label)).toHaveDisplayValue(expectedText);
});

test('the sign button negates a growth rate', async () => {
  const services = await openSavedEditor();

  await pressButton('Change sign of rent growth');
  expect(getField('Rent growth')).toHaveDisplayValue('-3');
  await pressButton('Save');

  expect(readStoredDeals(services)[0].inputs.rentGrowthPct).toBe(-3);
});

test.each([
  ['Thousand', '$4,100'],
  ['Million', '$4,100,000'],
])(
  'the toolbar\'s "%s" multiplies the focused amount',
  async (buttonName, expectedAmount) => {
    await openNewEditor();
    await typeKeys('Purchase price', '4.1');

    await pressButton(buttonName);

    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  },
);

test('the toolbar has no multiplier for a percentage', async () => {
  await openNewEditor({'Purchase price': '1M'});

  await fireEventAsync(getField('Vacancy'), 'focus');

  expect(screen.queryByRole('button', {name: 'Million'})).toBeNull();
});
