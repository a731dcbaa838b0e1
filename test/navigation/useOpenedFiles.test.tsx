import {screen} from '@testing-library/react-native';
import {buildDeal} from '../support/dealBuilders';
import {
  buildFileText,
  buildNumberedDeals,
  openFile,
  queryButton,
  queryHeading,
  queryPaywall,
  readStoredNames,
  renderResults,
} from '../support/proScreens';
import {
  advanceTimers,
  buildServices,
  pressButton,
  renderApp,
  replaceFieldText,
} from '../support/renderApp';

const FIRST_DEALS = [buildDeal({name: 'First'})];
const SECOND_DEALS = [buildDeal({name: 'Second'})];

test('previews the file that launched the app, above the list', async () => {
  const services = buildServices();
  services.files.openFile('deals.json', buildFileText(FIRST_DEALS));
  await renderApp({services});
  await advanceTimers();

  await pressButton('Import 1 deal');
  await pressButton('Done');

  expect(queryButton(/^First, /)).toBeOnTheScreen();
});

test("keeps an open editor's input", async () => {
  const services = await renderApp();
  await pressButton('New deal');
  await replaceFieldText('Units', '40');

  await openFile(services, FIRST_DEALS);
  await pressButton('Import 1 deal');
  await pressButton('View results');
  await pressButton('Back');

  expect(screen.getByLabelText('Units')).toHaveDisplayValue('40');
});

test('replaces a preview with that of a second file', async () => {
  const services = await renderApp();
  await openFile(services, FIRST_DEALS);

  await openFile(services, SECOND_DEALS);
  await pressButton('Import 1 deal');
  await pressButton('Done');

  expect(readStoredNames(services)).toEqual(['Second']);
  expect(queryHeading('Deals')).toBeOnTheScreen();
});

test('hides an open sheet until the preview closes', async () => {
  const services = await renderResults(buildDeal());
  await pressButton('More');

  await openFile(services, FIRST_DEALS);
  expect(
    screen.queryByText('Duplicate', {includeHiddenElements: true}),
  ).toBeNull();
  await pressButton('Cancel');

  expect(queryButton('Duplicate')).toBeOnTheScreen();
});

describe('above the Paywall', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({deals: buildNumberedDeals(3)});
  });

  test("continues each Paywall's own action after one purchase", async () => {
    await pressButton('New deal');
    await openFile(services, FIRST_DEALS);

    await pressButton('Unlock Pro');
    await pressButton('Purchase');
    await pressButton('Done');

    expect(readStoredNames(services)).toContain('First');
    expect(queryHeading('New deal')).toBeOnTheScreen();
  });

  test('does not import a cancelled file after a purchase beneath it', async () => {
    await pressButton('New deal');
    await openFile(services, FIRST_DEALS);
    await pressButton('Unlock Pro');
    await pressButton('Close');
    await pressButton('Cancel');
    expect(queryPaywall()).toBeOnTheScreen();

    await pressButton('Purchase');

    expect(readStoredNames(services)).not.toContain('First');
    expect(queryHeading('New deal')).toBeOnTheScreen();
  });

  test('leaves the preview beneath the Paywall on its own file', async () => {
    await openFile(services, FIRST_DEALS);
    await pressButton('Unlock Pro');
    await openFile(services, SECOND_DEALS);

    await pressButton('Cancel');
    await pressButton('Close');

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});
