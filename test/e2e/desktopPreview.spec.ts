import {expect} from '@playwright/test';
import {join} from 'node:path';
import {test} from '../support/browserTest';

test.use({viewport: {width: 1280, height: 900}});

test.beforeEach(({app}) => app.launch());

test('shows the app at phone size and seeds sample deals', async ({page}) => {
  const frame = page.getByTitle('Perdoor');
  await expect(frame.contentFrame().getByText('No deals yet')).toBeVisible();
  expect(await frame.boundingBox()).toMatchObject({width: 390, height: 844});

  await page
    .getByRole('button', {name: 'Erase and add 3 sample deals'})
    .click();
  await expect(
    frame.contentFrame().getByText('3 of 3 free deals'),
  ).toBeVisible();

  await page.getByRole('button', {name: 'Erase everything'}).click();
  await expect(frame.contentFrame().getByText('No deals yet')).toBeVisible();
});

test('switches the plan and the store mode without a reload', async ({
  page,
}) => {
  const phone = page.getByTitle('Perdoor').contentFrame();
  await phone.getByRole('tab', {name: 'Settings'}).click();

  await page.getByLabel('Plan').selectOption('pro');
  await expect(phone.getByText('Active', {exact: true})).toBeVisible();

  await page.getByLabel('Store').selectOption('offline');
  await phone.getByRole('button', {name: 'Restore purchases'}).click();
  await expect(phone.getByText("You're offline")).toBeVisible();
});

test('opens a file as if from another app', async ({page}) => {
  const phone = page.getByTitle('Perdoor').contentFrame();
  await expect(phone.getByText('No deals yet')).toBeVisible();

  const chooserPromise = page.waitForEvent('filechooser');
  await page
    .getByRole('button', {name: 'Open a file from another app'})
    .click();
  const chooser = await chooserPromise;
  await chooser.setFiles(join(__dirname, '../fixtures/deal-file-v1.json'));

  await expect(phone.getByRole('button', {name: /^Import \d/})).toBeVisible();
});
