import {act, screen} from '@testing-library/react-native';
import {buildDeal, getCaseInputs} from './dealBuilders';
import {
  advanceTimers,
  openDeal,
  pressButton,
  pressControl,
  readStoredDeals,
  renderApp,
} from './renderApp';

/** A saved deal with the name and the inputs of a case in deals.json. */
export function buildCaseDeal(caseName, overrides = {}) {
  return {
    ...buildDeal({name: caseName, ...overrides}),
    inputs: {...getCaseInputs(caseName), ...overrides.inputs},
  };
}

/** Deals named "<namePrefix> 1" to "<namePrefix> <dealCount>". */
export function buildNumberedDeals(dealCount, namePrefix = 'Deal') {
  return Array.from({length: dealCount}, (_, index) =>
    buildDeal({name: `${namePrefix} ${index + 1}`}),
  );
}

export function buildFileText(deals, schemaVersion = 1) {
  return JSON.stringify({format: 'deal-screen', schemaVersion, deals});
}

/** Starts the app with `deal` saved, and opens its Results. */
export async function renderResults(deal, options = {}) {
  const services = await renderApp({deals: [deal], ...options});
  await openDeal(deal.name);
  return services;
}

export function readStoredNames(services) {
  return readStoredDeals(services)
    .map(deal => deal.name)
    .sort();
}

export function openTab(name) {
  return pressButton(name);
}

export async function selectDeals(...names) {
  for (const name of names) {
    await pressControl('checkbox', new RegExp(`^${name},`));
  }
}

/** Taps Import on the Deals tab and picks a file that holds `text`. */
export async function pickFile(services, text, fileName = 'deals.json') {
  services.files.queuePickedFile(fileName, text);
  await pressButton('Import');
}

/** Opens a file that holds `deals` from another app. */
export async function openFile(services, deals) {
  await act(async () =>
    services.files.openFile('deals.json', buildFileText(deals)),
  );
  await advanceTimers();
}

/** Deletes the deal whose Results is open. */
export async function deleteOpenDeal() {
  await pressButton('More');
  await pressButton('Delete');
  await pressButton('Delete');
}

export function queryHeading(name) {
  return screen.queryByRole('heading', {name});
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}

export function queryPaywall() {
  return queryHeading('Perdoor Pro');
}

/** The text of the smallest accessible group around the text `label`. */
export function getGroupText(label) {
  let group = screen.getByText(label).parent;
  while (group.type !== 'View' || !group.props.accessible) {
    group = group.parent;
  }
  return group
    .findAllByType('Text')
    .map(text => text.children.join(''))
    .join(' ');
}
