import {fireEvent, screen} from '@testing-library/react-native';
import dealFile from '../../fixtures/deal-file-v1.json';
import {buildDeal} from '../../support/dealBuilders';
import {
  buildFileText,
  buildNumberedDeals,
  getGroupText,
  openFile,
  pickFile,
  queryButton,
  queryHeading,
  readStoredNames,
} from '../../support/proScreens';
import {
  advanceTimers,
  buildServices,
  pressButton,
  readStoredDeals,
  renderApp,
} from '../../support/renderApp';

/** Holds Alder Flats, Vine Street Twelve and Harbor Row, in that order. */
const FILE_TEXT = JSON.stringify(dealFile);

async function renderImport(text = FILE_TEXT, options = {}) {
  const services = await renderApp(options);
  await pickFile(services, text);
  return services;
}

test('stays on the list when the picker is cancelled', async () => {
  await renderApp();

  await pressButton('Import');

  expect(screen.getByText('No deals yet')).toBeOnTheScreen();
});

test('says so when the picker fails', async () => {
  const services = await renderApp();
  services.files.pickFile = () => Promise.reject(new Error());

  await pressButton('Import');

  expect(screen.getByText("Couldn't open the file")).toBeOnTheScreen();
});

test('shows a spinner while it reads the file', async () => {
  const services = await renderApp();
  services.files.pickFile = async () => ({
    name: 'deals.json',
    readText: () => new Promise(() => {}),
  });

  await pressButton('Import');

  expect(screen.getByLabelText('Reading the file')).toBeOnTheScreen();
});

test('previews the deals, and saves none on Cancel', async () => {
  const services = await renderImport();
  expect(getGroupText('deals.json')).toBe('deals.json 3 deals');
  expect(getGroupText('Harbor Row')).toMatch(
    /\$26\.00M\s·\s120\sunits\s·\s9\.3%\sIRR/,
  );

  await pressButton('Cancel');

  expect(readStoredDeals(services)).toEqual([]);
});

test('imports once after a double tap', async () => {
  const services = await renderImport(FILE_TEXT, {isPro: true});

  fireEvent.press(queryButton('Import 3 deals'));
  fireEvent.press(queryButton('Import 3 deals'));
  await advanceTimers();

  expect(queryHeading('3 deals imported')).toBeOnTheScreen();
  expect(readStoredDeals(services)).toHaveLength(3);
});

test('opens the imported deal, not the saved one with the same id', async () => {
  const savedDeal = buildDeal();
  await renderImport(buildFileText([{...savedDeal, name: 'Revised'}]), {
    deals: [savedDeal],
  });

  await pressButton('Import 1 deal');
  await pressButton('View results');

  expect(queryHeading('Revised')).toBeOnTheScreen();
});

describe('over the free limit', () => {
  test('marks the deals that will be skipped', async () => {
    await renderImport(FILE_TEXT, {deals: buildNumberedDeals(1)});

    expect(screen.getByText('1 deal will be skipped')).toBeOnTheScreen();
    expect(getGroupText('Skipped')).toMatch(/^Harbor Row/);
  });

  test('imports in file order and counts the skipped deals', async () => {
    const services = await renderImport(FILE_TEXT, {
      deals: buildNumberedDeals(2),
    });

    await pressButton('Import 1 deal');

    expect(screen.getByText(/^2 deals skipped/)).toBeOnTheScreen();
    expect(readStoredNames(services)).toEqual([
      'Alder Flats',
      'Deal 1',
      'Deal 2',
    ]);
  });

  test('offers only Pro when an opened file finds no room', async () => {
    const services = await renderApp({deals: buildNumberedDeals(3)});
    await openFile(services, dealFile.deals);
    expect(queryButton(/^Import \d/)).toBeNull();

    await pressButton('Unlock Pro');
    await pressButton('Purchase');

    expect(readStoredDeals(services)).toHaveLength(6);
  });
});

describe('a refused file', () => {
  test.each([
    ['another format', '{"format":"other"}', 'Not a valid deal file'],
    ['truncated text', FILE_TEXT.slice(0, 200), /is incomplete/],
    [
      'a newer version',
      buildFileText([buildDeal()], 2),
      'Update Perdoor to open this file',
    ],
    ['no deals', buildFileText([]), 'No deals in this file'],
    ['too many bytes', ' '.repeat(5_000_001), 'This file is too large'],
    [
      'an invalid deal',
      buildFileText([
        buildDeal(),
        buildDeal({name: 'Elm', inputs: {ltvPct: 95}}),
      ]),
      /“Elm” \(deal 2\), LTV must be a number from 0% to 90%/,
    ],
  ])('names the cause for %s', async (_cause, text, expectedText) => {
    const services = await renderImport(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(readStoredDeals(services)).toEqual([]);
  });

  test('says so when the system cannot read it', async () => {
    const services = await renderApp();
    services.files.queueUnreadableFile('deals.json');

    await pressButton('Import');

    expect(queryHeading("Couldn't read this file")).toBeOnTheScreen();
  });

  test('is replaced by the next chosen file', async () => {
    const services = await renderImport('not JSON');
    services.files.queuePickedFile('deals.json', FILE_TEXT);

    await pressButton('Choose another file');
    await pressButton('Import 3 deals');
    await pressButton('Done');

    expect(screen.getByText('3 of 3 free deals saved')).toBeOnTheScreen();
  });
});

test('keeps the preview after a failed write, for another try', async () => {
  const services = await renderImport();
  services.keyValueStore.setWriteFailure(true);
  await pressButton('Import 3 deals');
  expect(screen.getByText("Couldn't import")).toBeOnTheScreen();

  services.keyValueStore.setWriteFailure(false);
  await pressButton('Import 3 deals');

  expect(readStoredDeals(services)).toHaveLength(3);
});

test('overwrites nothing after a read error, and imports once storage can be read', async () => {
  const services = buildServices({deals: buildNumberedDeals(1)});
  services.keyValueStore.setReadFailure(['deals']);
  await renderApp({services});
  await openFile(services, [buildDeal()]);
  await pressButton('Import 1 deal');
  expect(screen.getByText("Couldn't import")).toBeOnTheScreen();
  expect(readStoredNames(services)).toEqual(['Deal 1']);

  services.keyValueStore.setReadFailure(false);
  await pressButton('Import 1 deal');

  expect(readStoredNames(services)).toEqual(['Alder Flats', 'Deal 1']);
});
