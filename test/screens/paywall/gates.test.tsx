import {screen} from '@testing-library/react-native';
import {SLOW_CALL_MS} from '../../../dev/fakes/fakeBillingService';
import {REQUIRED_TEXTS} from '../../support/editorActions';
import {
  buildFileText,
  buildNumberedDeals,
  deleteOpenDeal,
  openTab,
  pickFile,
  queryButton,
  queryHeading,
  queryPaywall,
  readStoredNames,
} from '../../support/proScreens';
import {
  advanceTimers,
  fillFields,
  openDeal,
  pressButton,
  readStoredDeals,
  renderApp,
  replaceFieldText,
  setAppState,
} from '../../support/renderApp';

async function duplicateFirstDeal() {
  await openDeal('Deal 1');
  await pressButton('More');
  await pressButton('Duplicate');
}

async function renameFirstDeal() {
  await openDeal('Deal 1');
  await pressButton('Edit');
  await replaceFieldText('Deal name', 'Renamed');
  await pressButton('Save');
}

async function fillCalculator() {
  await pressButton('New deal');
  await pressButton('Calculate without saving');
  await fillFields(REQUIRED_TEXTS);
}

function pickTwoDeals(services) {
  return pickFile(services, buildFileText(buildNumberedDeals(2, 'Imported')));
}

function countHeadings(name) {
  return screen.queryAllByRole('heading', {name, includeHiddenElements: true})
    .length;
}

function countSavedDeals(services, name) {
  return readStoredNames(services).filter(savedName => savedName === name)
    .length;
}

/** `countRuns` returns how many times the gated action has run. */
const GATES = [
  {
    gate: 'New deal',
    dealCount: 3,
    openGate: () => pressButton('New deal'),
    countRuns: () => countHeadings('New deal'),
    expectedHeading: 'New deal',
  },
  {
    gate: 'Import',
    dealCount: 3,
    openGate: pickTwoDeals,
    countRuns: () => countHeadings('Import'),
    expectedHeading: 'Import',
  },
  {
    gate: 'Duplicate',
    dealCount: 3,
    openGate: duplicateFirstDeal,
    countRuns: services => countSavedDeals(services, 'Deal 1 copy'),
    expectedHeading: 'Deal 1 copy',
  },
  {
    gate: 'Save in the calculator',
    dealCount: 3,
    openGate: async () => {
      await fillCalculator();
      await pressButton('Save');
    },
    countRuns: services => countSavedDeals(services, '50-unit deal'),
    expectedHeading: '50-unit deal',
  },
  {
    gate: 'Save on unsaved Results',
    dealCount: 3,
    openGate: async () => {
      await fillCalculator();
      await pressButton('View results');
      await pressButton('Save');
    },
    countRuns: services => countSavedDeals(services, '50-unit deal'),
    expectedHeading: '50-unit deal',
  },
  {
    gate: 'Save of an edit over the limit',
    dealCount: 4,
    openGate: renameFirstDeal,
    countRuns: services => countSavedDeals(services, 'Renamed'),
    expectedHeading: 'Renamed',
  },
  {
    gate: 'Use comps',
    dealCount: 2,
    openGate: async () => {
      await pressButton('New deal');
      await pressButton('Use comps');
    },
    countRuns: () => countHeadings('Use comps'),
    expectedHeading: 'Use comps',
  },
  {
    gate: 'Export PDF',
    dealCount: 1,
    openGate: async () => {
      await openDeal('Deal 1');
      await pressButton('Export PDF');
    },
    countRuns: services => services.files.sharedPdfs.length,
    expectedHeading: 'Deal 1',
  },
  {
    gate: 'Unlock Pro on the import preview',
    dealCount: 2,
    openGate: async services => {
      await pickTwoDeals(services);
      await pressButton('Unlock Pro');
    },
    countRuns: services => countSavedDeals(services, 'Imported 2'),
    expectedHeading: '2 deals imported',
  },
  {
    gate: 'Import the rest',
    dealCount: 2,
    openGate: async services => {
      await pickTwoDeals(services);
      await pressButton('Import 1 deal');
      await pressButton('Import the rest with Pro');
    },
    countRuns: services => countSavedDeals(services, 'Imported 2'),
    expectedHeading: '2 deals imported',
  },
];

describe.each(GATES)(
  '$gate',
  ({dealCount, openGate, countRuns, expectedHeading}) => {
    let services;

    beforeEach(async () => {
      services = await renderApp({deals: buildNumberedDeals(dealCount)});
      await openGate(services);
    });

    test('continues once after a purchase', async () => {
      expect(countRuns(services)).toBe(0);

      await pressButton('Purchase');
      await setAppState('active');

      expect(countRuns(services)).toBe(1);
      expect(countHeadings('Perdoor Pro')).toBe(0);
      expect(queryHeading(expectedHeading)).toBeOnTheScreen();
    });

    test('does not continue when Pro starts after the Paywall was closed', async () => {
      await pressButton('Close');
      services.billing.setIsPro(true);
      await setAppState('active');

      expect(countRuns(services)).toBe(0);
    });
  },
);

test('does not continue an abandoned action after a purchase at another gate', async () => {
  await renderApp({deals: buildNumberedDeals(3)});
  await pressButton('New deal');
  await pressButton('Close');

  await openTab('Settings');
  await pressButton(/Perdoor Pro/);
  await pressButton('Purchase');

  expect(queryHeading('Settings')).toBeOnTheScreen();
});

test('does not continue when a slow purchase finishes after Close', async () => {
  const services = await renderApp({deals: buildNumberedDeals(3)});
  await pressButton('New deal');
  services.billing.setMode('slow');

  await pressButton('Purchase');
  await pressButton('Close');
  await advanceTimers(SLOW_CALL_MS);

  expect(screen.getByText('3 deals saved')).toBeOnTheScreen();
});

test('shows the year selector after a purchase from the operating summary', async () => {
  await renderApp({deals: buildNumberedDeals(1)});
  await openDeal('Deal 1');

  await pressButton('See every year with Pro');
  await pressButton('Purchase');

  expect(screen.getByRole('radio', {name: 'Year 5'})).toBeOnTheScreen();
});

describe('the free limit', () => {
  test('allows a duplicate below three deals', async () => {
    const services = await renderApp({deals: buildNumberedDeals(2)});

    await duplicateFirstDeal();

    expect(readStoredDeals(services)).toHaveLength(3);
  });

  test('allows a new deal below three deals', async () => {
    const services = await renderApp({deals: buildNumberedDeals(2)});

    await pressButton('New deal');
    await fillFields(REQUIRED_TEXTS);
    await pressButton('Save');

    expect(readStoredDeals(services)).toHaveLength(3);
  });

  test('saves an edit at three deals', async () => {
    const services = await renderApp({deals: buildNumberedDeals(3)});

    await renameFirstDeal();

    expect(readStoredNames(services)).toEqual(['Deal 2', 'Deal 3', 'Renamed']);
  });

  test.each([
    ['New deal', () => pressButton('New deal')],
    ['Import', () => pressButton('Import')],
    ['Duplicate', duplicateFirstDeal],
  ])('opens the Paywall for %s over the limit', async (_action, runAction) => {
    await renderApp({deals: buildNumberedDeals(4)});

    await runAction();

    expect(queryPaywall()).toBeOnTheScreen();
    expect(
      screen.getByText('You have 4 deals, and the free plan saves 3.'),
    ).toBeOnTheScreen();
  });

  test('allows reading, exporting and deleting over the limit', async () => {
    const services = await renderApp({deals: buildNumberedDeals(4)});

    await openDeal('Deal 1');
    expect(queryButton('Levered IRR, 12.9%')).toBeOnTheScreen();
    await pressButton('Export file');
    await deleteOpenDeal();

    expect(services.files.sharedDealFiles).toHaveLength(1);
    expect(readStoredNames(services)).toEqual(['Deal 2', 'Deal 3', 'Deal 4']);
  });

  test("keeps the calculator's input when the Paywall is closed", async () => {
    await renderApp({deals: buildNumberedDeals(3)});
    await fillCalculator();

    await pressButton('Save');
    await pressButton('Close');

    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue(
      '10,000,000',
    );
  });
});
