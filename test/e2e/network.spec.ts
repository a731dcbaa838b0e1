import {expect} from '@playwright/test';
import {compareAllDeals} from '../screenshots/states/compare';
import {test} from '../support/browserTest';

test('requests nothing beyond its own server on a walk through every screen', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestUrls: string[] = [];
  context.on('request', request => requestUrls.push(request.url()));
  page.on('websocket', socket => requestUrls.push(socket.url()));

  await app.launch({query: 'deals=3'});
  await app.pressButtons('New deal', 'Purchase');
  await app.pressButtons('Use comps', 'Select all', 'Apply', 'Cancel');
  await app.openFirstDeal();
  await app.pressButtons('Export file', 'Export PDF');
  await expect(page.frameLocator('#report').locator('body')).toContainText(
    'Returns',
  );
  await app.pressButtons('Edit', 'View results', 'Back', 'Cancel', 'Back');
  await app.pickFile('notes.json', 'Rent roll');
  await app.pressButtons('Cancel');
  await compareAllDeals(app);
  await app.openTab('Settings');
  await app.pressButtons('Default assumptions', 'Cancel', /^Targets/, 'Cancel');
  await app.pressButtons('How returns are calculated', 'Back');
  await app.pressButtons('Privacy and terms', 'Back');
  await app.selectOption('Other');
  await app.getField('Symbol').waitFor();

  expect(requestUrls).toContain(`${baseURL}/?deals=3`);
  expect(requestUrls.filter(url => new URL(url).origin !== baseURL)).toEqual(
    [],
  );
});
