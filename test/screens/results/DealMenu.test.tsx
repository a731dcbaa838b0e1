import {screen} from '@testing-library/react-native';
import {buildDeal} from '../../support/dealBuilders';
import {
  buildNumberedDeals,
  openFile,
  queryButton,
  queryHeading,
  readStoredNames,
  renderResults,
} from '../../support/proScreens';
import {
  advanceTimers,
  pressButton,
  replaceFieldText,
} from '../../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderResults(buildDeal());
  await pressButton('More');
});

async function confirmDeletion() {
  await pressButton('Delete');
  await pressButton('Delete');
}

test('Duplicate saves a copy and shows its Results', async () => {
  await pressButton('Duplicate');

  expect(queryHeading('Alder Flats copy')).toBeOnTheScreen();
  expect(readStoredNames(services)).toEqual([
    'Alder Flats',
    'Alder Flats copy',
  ]);
});

test('Delete returns to the list after a confirmation', async () => {
  await confirmDeletion();

  expect(screen.getByText('No deals yet')).toBeOnTheScreen();
});

test('a cancelled Delete keeps the deal', async () => {
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(readStoredNames(services)).toEqual(['Alder Flats']);
});

test.each([
  ["Couldn't duplicate", () => pressButton('Duplicate')],
  ["Couldn't delete", confirmDeletion],
])('a failed write shows "%s" and keeps Results', async (title, runAction) => {
  services.keyValueStore.setWriteFailure(true);

  await runAction();

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(queryHeading('Alder Flats')).toBeOnTheScreen();
});

describe('during a slow write', () => {
  let releaseWrites;

  beforeEach(() => {
    releaseWrites = services.keyValueStore.holdWrites();
  });

  async function finishWrite() {
    releaseWrites();
    await advanceTimers();
  }

  test('Duplicate leaves the list open after Back', async () => {
    await pressButton('Duplicate');
    await pressButton('Back');

    await finishWrite();

    expect(queryButton(/^Alder Flats copy, /)).toBeOnTheScreen();
  });

  test('Duplicate leaves an editor open', async () => {
    await pressButton('Duplicate');
    await pressButton('Edit');
    await replaceFieldText('Units', '97');

    await finishWrite();

    expect(queryHeading('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Units')).toHaveDisplayValue('97');
  });

  test('Delete closes its own Results, not a screen above it', async () => {
    await confirmDeletion();
    await openFile(services, buildNumberedDeals(1));

    await finishWrite();
    expect(queryHeading('Import')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(screen.getByText('No deals yet')).toBeOnTheScreen();
  });
});
