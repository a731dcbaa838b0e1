import {screen} from '@testing-library/react-native';
import {buildDeal, getCaseInputs} from '../../support/dealBuilders';
import {
  getDealRow,
  getListedNames,
  performRowAction,
} from '../../support/dealListActions';
import {
  advanceTimers,
  buildServices,
  fillFields,
  openDeal,
  pressButton,
  readStoredDeals,
  renderApp,
  restartApp,
  setAppState,
} from '../../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('rows', () => {
  test('wait for the read, without showing the empty state', async () => {
    const services = buildServices({deals: [buildDeal()]});
    const releaseReads = services.keyValueStore.holdReads();
    await renderApp({services});
    expect(screen.getByLabelText('Loading your deals')).toBeOnTheScreen();
    expect(screen.queryByText('No deals yet')).toBeNull();

    releaseReads();
    await advanceTimers();

    expect(getListedNames()).toEqual(['Alder Flats']);
  });

  test('show the name, price, units, cap rate, IRR and date', async () => {
    await renderApp({deals: [buildDeal({updatedAt: '2027-01-08T12:00:00'})]});

    [
      'Alder Flats',
      '$16.70M · 96 units · 7.23% cap',
      '12.9%',
      'Updated Jan 8',
    ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test.each([
    ['Alder Flats', 12, 'Meets target'],
    ['Alder Flats', 15, 'Below target'],
    ['100% vacancy', 12, 'Loses money'],
  ])(
    'badge %s against a target of %d as "%s"',
    async (caseName, targetIrrPct, badge) => {
      await renderApp({
        deals: [buildDeal({inputs: getCaseInputs(caseName)})],
        settings: {targets: {targetIrrPct}},
      });

      expect(screen.getByText(badge)).toBeOnTheScreen();
    },
  );

  test('show a saved edit first', async () => {
    await renderApp({
      deals: [buildDeal({name: 'Birch'}), buildDeal({name: 'Cedar'})],
    });
    await openDeal('Cedar');
    await pressButton('Edit');
    await fillFields({Units: '97'});

    await pressButton('Save');
    await pressButton('Back');

    expect(getListedNames()).toEqual(['Cedar', 'Birch']);
    expect(getDealRow('Cedar')).toHaveTextContent(/97 units.*Updated today/);
  });

  test.each([
    ['the app returns to the foreground', () => setAppState('active')],
    ['a deal is added', () => performRowAction('Alder Flats', 'duplicate')],
  ])(
    'stop saying "today" the next day, when %s',
    async (_title, updateList) => {
      const services = buildServices({
        deals: [buildDeal({updatedAt: '2027-01-15T12:00:00'})],
      });
      services.clock.setTime('2027-01-15T13:00:00');
      await renderApp({services});

      services.clock.advanceTime(DAY_MS);
      await updateList();

      expect(getDealRow('Alder Flats')).toHaveTextContent(/Updated Jan 15/);
    },
  );

  test('are virtualized in a list of 2,000 deals', async () => {
    await renderApp({
      isPro: true,
      deals: Array.from({length: 2000}, () => buildDeal()),
    });

    expect(screen.getByText('2,000 deals saved')).toBeOnTheScreen();
    expect(getListedNames().length).toBeGreaterThan(0);
    expect(getListedNames().length).toBeLessThan(30);
  });
});

describe('row actions', () => {
  test('Delete removes the deal after a confirmation', async () => {
    const services = await renderApp({deals: [buildDeal()]});

    await performRowAction('Alder Flats', 'delete');
    expect(screen.getByText('Delete “Alder Flats”?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(screen.getByText('No deals yet')).toBeOnTheScreen();
    expect(readStoredDeals(services)).toEqual([]);
    expect(services.haptics.playedEvents).toEqual(['delete']);
  });

  test('a cancelled Delete keeps the deal', async () => {
    await renderApp({deals: [buildDeal()]});

    await performRowAction('Alder Flats', 'delete');
    await pressButton('Cancel');

    expect(getListedNames()).toEqual(['Alder Flats']);
  });

  test('a failed Delete says so and keeps the deal', async () => {
    const services = await renderApp({deals: [buildDeal()]});
    services.keyValueStore.setWriteFailure(true);

    await performRowAction('Alder Flats', 'delete');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete")).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Alder Flats']);
    expect(services.haptics.playedEvents).toEqual([]);
  });

  test('Duplicate adds a copy at the top', async () => {
    const services = await renderApp({deals: [buildDeal()]});

    await performRowAction('Alder Flats', 'duplicate');

    expect(getListedNames()).toEqual(['Alder Flats copy', 'Alder Flats']);
    expect(services.haptics.playedEvents).toEqual(['duplicate']);
  });
});

describe('storage problems', () => {
  async function renderWithReadError() {
    const services = buildServices({deals: [buildDeal()]});
    services.keyValueStore.setReadFailure(['deals']);
    return renderApp({services});
  }

  test('Retry lists the deals after a read error', async () => {
    const services = await renderWithReadError();
    expect(screen.getByText("Couldn't read your deals")).toBeOnTheScreen();

    services.keyValueStore.setReadFailure(false);
    await pressButton('Retry');

    expect(getListedNames()).toEqual(['Alder Flats']);
  });

  test('each failed Retry changes the message', async () => {
    await renderWithReadError();

    await pressButton('Retry');
    expect(screen.getByText(/^Retry failed 1 time\./)).toBeOnTheScreen();

    await pressButton('Retry');
    expect(screen.getByText(/^Retry failed 2 times\./)).toBeOnTheScreen();
  });

  test('unreadable records are counted, also after a write', async () => {
    const services = await renderApp({
      deals: [
        buildDeal(),
        buildDeal({schemaVersion: 2}),
        buildDeal({inputs: {units: 0}}),
      ],
    });

    await performRowAction('Alder Flats', 'duplicate');
    await restartApp(services);

    expect(screen.getByText("2 deals couldn't be opened")).toBeOnTheScreen();
    expect(getListedNames()).toHaveLength(2);
  });

  test('a corrupt value is reported and backed up', async () => {
    const services = await renderApp({storedValues: {deals: '[{"id":'}});

    expect(screen.getByText('Your saved deals were damaged')).toBeOnTheScreen();
    expect(services.keyValueStore.values['deals.backup.1']).toBe('[{"id":');
  });
});
