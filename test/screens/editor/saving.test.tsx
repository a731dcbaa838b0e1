import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {getListedNames} from '../../support/dealListActions';
import {
  getField,
  getSummaryStrip,
  openNewEditor,
  openSavedEditor,
  REQUIRED_TEXTS,
} from '../../support/editorActions';
import {
  advanceTimers,
  buildServices,
  fillFields,
  pressButton,
  readStoredDeals,
  renderApp,
} from '../../support/renderApp';

function expectSavedResults() {
  expect(screen.getByRole('button', {name: 'Export file'})).toBeOnTheScreen();
}

/** Presses Save, and returns the function that lets its write finish. */
async function startPendingSave(services) {
  const releaseWrites = services.keyValueStore.holdWrites();
  await pressButton('Save');
  return async () => {
    releaseWrites();
    await advanceTimers();
  };
}

describe('Save', () => {
  test('stores a blank name as "50-unit deal" and opens Results', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);

    await pressButton('Save');

    expect(
      screen.getByRole('heading', {name: '50-unit deal'}),
    ).toBeOnTheScreen();
    expectSavedResults();
    expect(services.haptics.playedEvents).toEqual(['save']);
  });

  test('uses text that the summary strip has not yet calculated', async () => {
    const services = await openSavedEditor();

    await fireEventAsync.changeText(getField('Units'), '97');
    await fireEventAsync.press(screen.getByRole('button', {name: 'Save'}));
    await advanceTimers();

    expect(readStoredDeals(services)).toMatchObject([{inputs: {units: 97}}]);
  });

  test('stores one deal for a double tap', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTimers();

    expect(readStoredDeals(services)).toHaveLength(1);
  });

  test('changes no input that the fields show rounded', async () => {
    const deal = buildDeal({
      inputs: {avgMonthlyRent: 1745.123456, ratePct: 17 / 3},
    });
    const services = await openSavedEditor(deal, {
      settings: {defaults: {ltvPct: 50}},
    });

    for (const label of ['Average rent', 'Interest rate']) {
      await fireEventAsync(getField(label), 'focus');
      await fireEventAsync(getField(label), 'blur');
    }
    await pressButton('Save');

    expect(readStoredDeals(services)).toEqual([
      {...deal, updatedAt: '2027-01-15T12:00:00.000Z'},
    ]);
  });

  test('leaves one Results screen above the list after an edit', async () => {
    await openSavedEditor();
    await fillFields({'Deal name': 'Alder West'});
    await pressButton('Save');

    await pressButton('Back');

    expect(getListedNames()).toEqual(['Alder West']);
  });
});

describe('a pending save', () => {
  test('accepts no further text', async () => {
    const services = await openSavedEditor();
    await startPendingSave(services);

    await fillFields({Units: '97'});

    expect(getField('Units')).toHaveDisplayValue('96');
  });

  test('closes an editor to which the user has returned', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);
    await pressButton('View results');
    const finishSave = await startPendingSave(services);

    await pressButton('Edit');
    await finishSave();

    expectSavedResults();
  });

  test('closes the editor beneath an opened file', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);
    const finishSave = await startPendingSave(services);

    await act(async () => services.files.openFile('notes.json', 'text'));
    await finishSave();
    expect(screen.getByText('Not a valid deal file')).toBeOnTheScreen();
    await pressButton(/^(Back|Cancel)$/);

    expectSavedResults();
  });
});

describe('a failed save', () => {
  test('says so, keeps the text and can be repeated', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);
    services.keyValueStore.setWriteFailure(true);

    await pressButton('Save');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Purchase price')).toHaveDisplayValue('10,000,000');
    expect(services.haptics.playedEvents).toEqual([]);

    services.keyValueStore.setWriteFailure(false);
    await pressButton('Save');
    expect(readStoredDeals(services)).toHaveLength(1);
  });

  test('past the storage limit says to export and delete deals', async () => {
    const largeRecord = {schemaVersion: 2, notes: 'x'.repeat(1_799_900)};
    const services = await openNewEditor(REQUIRED_TEXTS, {
      deals: [largeRecord],
    });

    await pressButton('Save');

    expect(screen.getByText(/Export some, then delete them/)).toBeOnTheScreen();
    expect(getField('Units')).toHaveDisplayValue('50');
    expect(readStoredDeals(services)).toHaveLength(1);
  });

  test('after a read error succeeds once the deals can be read', async () => {
    const services = buildServices({deals: [buildDeal()]});
    services.keyValueStore.setReadFailure(['deals']);
    await renderApp({services});
    await pressButton('Calculate without saving');
    await fillFields(REQUIRED_TEXTS);
    await pressButton('Save');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();

    services.keyValueStore.setReadFailure(false);
    await pressButton('Save');

    expect(readStoredDeals(services)).toHaveLength(2);
  });

  test('at the free limit goes on after a purchase', async () => {
    const services = await openNewEditor(
      {},
      {deals: [buildDeal(), buildDeal(), buildDeal()]},
    );
    await pressButton('Calculate without saving');
    await fillFields(REQUIRED_TEXTS);

    await pressButton('Save');
    await pressButton('Purchase');

    expectSavedResults();
    expect(readStoredDeals(services)).toHaveLength(4);
  });
});

describe('unsaved Results', () => {
  test('opens from the summary strip and stores nothing', async () => {
    const services = await openNewEditor(REQUIRED_TEXTS);

    await fireEventAsync.press(getSummaryStrip());
    await advanceTimers();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(readStoredDeals(services)).toEqual([]);
  });

  test.each([
    ['a new deal', () => openNewEditor(REQUIRED_TEXTS)],
    ['an edit', () => openSavedEditor()],
  ])('saves %s and closes the editor', async (_title, openEditor) => {
    await openEditor();
    await fillFields({'Deal name': 'Elm Court'});
    await pressButton('View results');

    await pressButton('Save');
    await pressButton('Back');

    expect(getListedNames()).toEqual(['Elm Court']);
  });
});
