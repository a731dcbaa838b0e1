import {screen} from '@testing-library/react-native';
import {
  buildCaseDeal,
  buildNumberedDeals,
  deleteOpenDeal,
  pickFile,
  renderResults,
} from '../support/proScreens';
import {
  openDeal,
  pressButton,
  readStoredDeals,
  renderApp,
  setAppState,
} from '../support/renderApp';

function readFigures() {
  return screen.getAllByText(/\d/).map(text => text.props.children);
}

test('check 9: an exported deal returns with identical results after its deletion', async () => {
  const deal = buildCaseDeal('Juniper Court', {inputs: {ratePct: 6.123456789}});
  const services = await renderResults(deal);
  const expectedFigures = readFigures();

  await pressButton('Export file');
  await deleteOpenDeal();
  expect(screen.getByText('No deals yet')).toBeOnTheScreen();

  await pickFile(services, services.files.sharedDealFiles[0].text);
  await pressButton('Import 1 deal');
  await pressButton('Done');
  await openDeal('Juniper Court');

  expect(readFigures()).toEqual(expectedFigures);
  expect(readStoredDeals(services)).toEqual([deal]);
});

test('check 10: a text file named .json is refused and changes no deal', async () => {
  const deals = buildNumberedDeals(2);
  const services = await renderApp({deals});

  await pickFile(services, 'Call the broker on Monday.', 'notes.json');

  expect(screen.getByText('Not a valid deal file')).toBeOnTheScreen();
  expect(readStoredDeals(services)).toEqual(deals);
});

test('check 11: a Pro user exports a PDF while offline', async () => {
  const services = await renderResults(buildCaseDeal('Harbor Row'), {
    isPro: true,
  });
  services.connectivity.setIsOffline(true);
  services.billing.setMode('offline');
  await setAppState('active');

  await pressButton('Export PDF');

  const [{baseName, html}] = services.files.sharedPdfs;
  expect(baseName).toBe('Harbor Row');
  expect(html).toMatch(/>Returns<.*9\.3%/s);
  expect(html).toMatch(/>Sources &amp; Uses<.*\$26,715,000/s);
});
