import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {BrowserApp} from '../support/browserApp';
import {test} from '../support/browserTest';

async function readResultsText(app: BrowserApp) {
  await app.getText('Sale at end of Year 5').waitFor();
  await app.waitUntilSettled();
  return app.page.locator('#root').innerText();
}

test('restores identical results after an export, a deletion and an import', async ({
  app,
  page,
}) => {
  await app.launch({query: 'plan=pro&deals=1'});
  await app.openFirstDeal();
  const originalText = await readResultsText(app);
  expect(originalText).toContain('12.9%');

  const downloadPromise = page.waitForEvent('download');
  await app.pressButtons('Export file');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Alder Flats.json');

  await app.pressButtons('More', 'Delete');
  await expect(app.getText('Delete “Alder Flats”?')).toBeVisible();
  await app.pressButtons('Delete');
  await expect(app.getText('No deals yet')).toBeVisible();

  await app.pickFile(
    download.suggestedFilename(),
    await readFile(await download.path(), 'utf8'),
  );
  await app.pressButtons('Import 1 deal', 'View results');

  expect(await readResultsText(app)).toBe(originalText);
});
