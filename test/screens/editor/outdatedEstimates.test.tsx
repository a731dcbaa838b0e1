import {screen} from '@testing-library/react-native';
import {
  getSummaryStrip,
  openNewEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {
  fillFields,
  pressButton,
  readStoredDeals,
} from '../../support/renderApp';

/** Fixes the estimates at a mistyped rent, then corrects the rent. */
async function correctRentAfterResults() {
  const services = await openNewEditor({
    ...REQUIRED_TEXTS,
    'Average rent': '180',
  });
  await pressButton('View results');
  await pressButton('Edit');
  await fillFields({'Average rent': '1800'});
  return services;
}

test('the strip says that the estimates are outdated', async () => {
  await correctRentAfterResults();

  expect(getSummaryStrip()).toHaveTextContent(
    /Estimates are from earlier figures/,
  );
});

test('Results says that the estimates are outdated', async () => {
  await correctRentAfterResults();

  await pressButton('Save');

  expect(screen.getByText(/Estimated from earlier figures/)).toBeOnTheScreen();
});

test('Update estimates both inputs from the current figures', async () => {
  const services = await correctRentAfterResults();

  await pressButton('Update operating expenses');
  await pressButton('Save');

  expect(readStoredDeals(services)[0].inputs).toMatchObject({
    opexPerUnitYr: 9234,
    exitCapPct: 6.15,
  });
});

test('an estimate that still holds offers no update', async () => {
  await openNewEditor(REQUIRED_TEXTS);

  await pressButton('View results');
  await pressButton('Edit');

  expect(screen.queryByRole('button', {name: /^Update/})).toBeNull();
});
