import {expect} from '@playwright/test';
import {test} from '../support/browserTest';

test('calculates a deal, saves it and lists it after a reload', async ({
  app,
  page,
}) => {
  await app.launch();
  await expect(app.getText('No deals yet')).toBeVisible();
  await app.pressButtons('New deal');
  await app.fillFields({
    'Deal name': 'Linden Court',
    'Purchase price': '10,000,000',
    Units: '50',
    'Average rent': '1,800',
    'Operating expenses': '6,000',
    Amortization: '0',
  });
  // NOI: 50 × (1,800 × 12 × 95% − 6,000). Debt service: 6,500,000 × 6%.
  await expect(app.getButton(/^Summary/)).toHaveAccessibleName(/DSCR 1\.86/);

  await app.pressButtons('Save');
  await expect(app.getButton('Export file')).toBeVisible();
  await page.reload();
  await app.getDealRows('Linden Court').click();

  await expect(app.getText('$726,000')).toBeVisible();
  await expect(app.getText('$390,000')).toBeVisible();
});

test('deletes a deal by a swipe and a confirmation', async ({app, page}) => {
  await app.launch({query: 'deals=2'});

  await app.swipeLeft(app.getDealRows('Alder Flats'));
  await app.getText(/^Delete$/).click();
  await expect(app.getText('Delete “Alder Flats”?')).toBeVisible();
  await app.pressButtons('Delete');

  await expect(app.getText('1 of 3 free deals saved')).toBeVisible();
  await page.reload();
  await expect(app.getDealRows()).toHaveText([/^Juniper Court/]);
});

test('duplicates a deal by a long press, without opening it', async ({
  app,
  page,
}) => {
  await app.launch({query: 'deals=1'});
  const copyRow = app.getDealRows('Alder Flats copy');

  await app.longPress(app.getDealRows('Alder Flats'), copyRow);
  await app.waitUntilSettled();

  await expect(app.getDealRows()).toHaveCount(2);
  await expect(page.getByRole('button', {name: 'Edit'})).toHaveCount(0);
});

test('closes a swiped row when a search gives it to another deal', async ({
  app,
}) => {
  await app.launch({query: 'deals=12&plan=pro'});
  const {x: closedX} = await app.getDealRows('Alder Flats').boundingBox();
  await app.swipeLeft(app.getDealRows('Alder Flats'));

  await app.fillFields({'Search deals': 'Harbor Row'});
  await expect(app.getDealRows()).toHaveCount(1);

  await expect
    .poll(async () =>
      Math.round((await app.getDealRows('Harbor Row').boundingBox()).x),
    )
    .toBe(closedX);
});
