import {screen} from '@testing-library/react-native';
import {buildDeal} from '../support/dealBuilders';
import {REQUIRED_TEXTS} from '../support/editorActions';
import {
  buildCaseDeal,
  buildNumberedDeals,
  openTab,
  queryButton,
  queryHeading,
  queryPaywall,
  renderResults,
  selectDeals,
} from '../support/proScreens';
import {
  advanceTimers,
  buildServices,
  createUser,
  fillFields,
  openDeal,
  pressButton,
  readStoredDeals,
  renderApp,
} from '../support/renderApp';

function readGridRow(exitCap) {
  return screen
    .getAllByLabelText(new RegExp(`^Exit cap ${exitCap},`))
    .map(cell => cell.props.children);
}

test('check 4: a free user with three deals can calculate without saving', async () => {
  const deals = buildNumberedDeals(3);
  const services = await renderApp({deals});

  await pressButton('New deal');
  expect(queryPaywall()).toBeOnTheScreen();

  await pressButton('Calculate without saving');
  await fillFields(REQUIRED_TEXTS);
  await pressButton('View results');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(queryButton(/^Levered IRR, \d/)).toBeOnTheScreen();
  expect(readStoredDeals(services)).toEqual(deals);
});

test.each([
  ['waterfall', 0, 'Follow the cash from NOI to your pocket.'],
  ['sensitivity', 1, 'Test the IRR against exit cap and rent growth.'],
])(
  'check 6: the blurred %s section opens the Paywall',
  async (_section, buttonIndex, expectedReason) => {
    await renderResults(buildDeal());
    expect(
      screen.getAllByTestId('blurred-placeholder', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(2);

    const unlockButtons = screen.getAllByRole('button', {name: 'Unlock Pro'});
    await createUser().press(unlockButtons[buttonIndex]);
    await advanceTimers();

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);

test('check 7: the centre cell is the levered IRR, and a 6% exit cap lowers it', async () => {
  await renderResults(buildCaseDeal('Harbor Row'), {isPro: true});

  expect(queryButton('Levered IRR, 9.3%')).toBeOnTheScreen();
  expect(readGridRow('5.50%').join(' ')).toBe('−5.5% 3.1% 9.3% 14.2% 18.3%');
  expect(readGridRow('6.00%').join(' ')).toBe('−12.7% −1.3% 5.8% 11.2% 15.6%');
});

test('check 8: comps with 4% and 6% vacancy start a deal at 5% with no price', async () => {
  await renderApp({
    isPro: true,
    settings: {defaults: {vacancyPct: 9}},
    deals: [
      buildDeal({name: 'Low', inputs: {vacancyPct: 4}}),
      buildDeal({name: 'High', inputs: {vacancyPct: 6}}),
      buildDeal({name: 'Unselected', inputs: {vacancyPct: 20}}),
    ],
  });
  await pressButton('New deal');
  expect(screen.getByLabelText('Vacancy')).toHaveDisplayValue('9');

  await pressButton('Use comps');
  await selectDeals('Low', 'High');
  await pressButton('Apply');

  expect(screen.getByLabelText('Vacancy')).toHaveDisplayValue('5');
  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Units')).toHaveDisplayValue('');
});

test('check 12: Restore unlocks the Pro sections after a reinstall', async () => {
  const services = buildServices();
  services.billing.addRestorablePurchase();
  await renderApp({services});
  await pressButton('New deal');
  await fillFields(REQUIRED_TEXTS);
  await pressButton('Save');
  expect(screen.getAllByRole('button', {name: 'Unlock Pro'})).toHaveLength(2);

  await pressButton('Back');
  await openTab('Settings');
  await pressButton('Restore purchases');
  await openTab('Deals');
  await openDeal('50-unit deal');

  expect(queryButton('Unlock Pro')).toBeNull();
  expect(queryHeading('Sale at end of Year 5')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Exit cap .*, rent growth/)).toHaveLength(
    25,
  );
});
