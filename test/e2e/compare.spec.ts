import {expect, type Locator} from '@playwright/test';
import {compareAllDeals} from '../screenshots/states/compare';
import {test} from '../support/browserTest';

const SCROLL_DISTANCE = 150;

async function measureRightEdge(locator: Locator) {
  const {x, width} = (await locator.boundingBox())!;
  return Math.round(x + width);
}

test('moves the names with their columns and keeps the labels fixed', async ({
  app,
  page,
}) => {
  await app.launch({query: 'plan=pro&deals=12'});
  await compareAllDeals(app);
  await app.waitUntilSettled();
  const label = page.getByText('Levered IRR', {exact: true}).last();
  const name = app.getButton('Vine Street Twelve');
  const value = page.getByLabel(/^Vine Street Twelve, Levered IRR:/);
  const measureEdges = () =>
    Promise.all([label, name, value].map(measureRightEdge));
  const [labelEdge, nameEdge, valueEdge] = await measureEdges();

  await page.getByLabel(/^Alder Flats, Levered IRR:/).hover();
  await page.mouse.wheel(SCROLL_DISTANCE, 0);

  await expect
    .poll(measureEdges)
    .toEqual([
      labelEdge,
      nameEdge - SCROLL_DISTANCE,
      valueEdge - SCROLL_DISTANCE,
    ]);
});
