import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildDeal} from '../../support/dealBuilders';
import {performRowAction} from '../../support/dealListActions';
import {
  getField,
  openNewEditor,
  openSavedEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {
  advanceTimers,
  fillFields,
  openDeal,
  pressButton,
  readStoredDeals,
  restartApp,
  setAppState,
} from '../../support/renderApp';

const OFFER_TITLE = 'Pick up where you left off';

async function restartFromBackground(services) {
  await setAppState('background');
  await restartApp(services);
}

test.each(['background', 'inactive'])(
  'input is resumed after the app ends while %s',
  async appState => {
    const services = await openNewEditor({
      'Deal name': 'Elm Court',
      Units: '50',
      LTV: '6o',
    });
    await setAppState(appState);
    await restartApp(services);

    expect(
      screen.getByText('You have unsaved input for “Elm Court”.'),
    ).toBeOnTheScreen();
    await pressButton('Resume');

    expect(getField('Units')).toHaveDisplayValue('50');
    expect(getField('LTV')).toHaveDisplayValue('6o');
  },
);

test('the field that had focus is resumed formatted', async () => {
  const services = await openNewEditor();
  await fireEventAsync(getField('Average rent'), 'focus');
  await fireEventAsync.changeText(getField('Average rent'), '1250,5');
  await restartFromBackground(services);

  await pressButton('Resume');

  expect(getField('Average rent')).toHaveDisplayValue('1,250.50');
});

test('an unchanged editor leaves no draft', async () => {
  await restartFromBackground(await openSavedEditor());

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test.each([
  ['saving', ['Save']],
  ['saving from Results', ['View results', 'Save']],
  ['discarding', ['Cancel', 'Discard']],
])('%s clears the draft', async (_title, buttonNames) => {
  const services = await openNewEditor(REQUIRED_TEXTS);
  await setAppState('background');
  await setAppState('active');

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  await restartApp(services);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the offer discards its draft after a confirmation', async () => {
  const services = await openNewEditor({Units: '50'});
  await restartFromBackground(services);

  await pressButton('Discard');
  await pressButton('Discard input');
  await restartApp(services);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the offer is shown although the deals cannot be read', async () => {
  const services = await openNewEditor({Units: '50'});
  services.keyValueStore.setReadFailure(['deals']);

  await restartFromBackground(services);

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('a resumed edit replaces its deal and clears the offer', async () => {
  const deal = buildDeal();
  const services = await openSavedEditor(deal);
  await fillFields({Units: '97'});
  await restartFromBackground(services);

  await pressButton('Resume');
  await pressButton('Save');
  await pressButton('Back');

  expect(readStoredDeals(services)).toMatchObject([
    {id: deal.id, inputs: {units: 97}},
  ]);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the draft of a deleted deal is resumed as a new deal', async () => {
  const services = await openSavedEditor();
  await fillFields({Units: '97'});
  await restartFromBackground(services);
  await performRowAction('Alder Flats', 'delete');
  await pressButton('Delete');

  await pressButton('Resume');
  expect(screen.getByRole('heading', {name: 'New deal'})).toBeOnTheScreen();
  await pressButton('Save');

  expect(readStoredDeals(services)).toMatchObject([{inputs: {units: 97}}]);
});

describe('with a second editor above the first', () => {
  async function openTwoEditors() {
    const services = await openNewEditor({'Deal name': 'Elm Court'});
    const fileText = JSON.stringify({
      format: 'deal-screen',
      schemaVersion: 1,
      deals: [buildDeal()],
    });
    await act(async () => services.files.openFile('alder.json', fileText));
    await advanceTimers();
    await pressButton('Import 1 deal');
    await pressButton('View results');
    await pressButton('Edit');
    await fillFields({Units: '97'});
    return services;
  }

  test('each has its own draft', async () => {
    await restartFromBackground(await openTwoEditors());

    expect(screen.getByText(/unsaved input for “Elm Court”/)).toBeOnTheScreen();
    expect(
      screen.getByText(/unsaved input for “Alder Flats”/),
    ).toBeOnTheScreen();
  });

  test('saving the second keeps the input of the first', async () => {
    await openTwoEditors();

    await pressButton('Save');
    await pressButton('Back');

    expect(getField('Deal name')).toHaveDisplayValue('Elm Court');
  });
});

test('input is resumed after a crash', async () => {
  await openNewEditor({Units: '50'});
  const logError = jest.mocked(console.error).mockImplementation(() => {});
  // The editor announces a field's error from an effect.
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockImplementationOnce(() => {
      throw new Error('Injected announcement failure');
    });
  await fireEventAsync.changeText(getField('LTV'), '95');
  await advanceTimers();
  logError.mockClear();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Back to deals');
  await pressButton('Resume');

  expect(getField('Units')).toHaveDisplayValue('50');
  expect(getField('LTV')).toHaveDisplayValue('95');
});

test('a resumed draft does not overwrite a later save of its deal', async () => {
  const services = await openSavedEditor();
  await fillFields({Units: '97'});
  await restartFromBackground(services);
  await openDeal('Alder Flats');
  await pressButton('Edit');
  await fillFields({Units: '98'});
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Resume');
  await pressButton('Save');

  expect(readStoredDeals(services).map(deal => deal.inputs.units)).toEqual([
    97, 98,
  ]);
});
