import {expect} from '@playwright/test';
import type {BrowserApp} from '../support/browserApp';
import {test} from '../support/browserTest';
import {getCaseInputs} from '../support/dealBuilders';
import {INPUT_FIELDS, INPUT_KEYS} from '../../src/domain/inputFields';

/** Saves the editor's deal and returns the inputs that storage then holds. */
async function saveAndReadInputs(app: BrowserApp) {
  await app.pressButtons('Save');
  await app.getButton('Export file').waitFor();
  return app.page.evaluate(
    () => JSON.parse(localStorage.getItem('deals')!)[0].inputs,
  );
}

test.describe('a number field', () => {
  test.beforeEach(async ({app}) => {
    await app.launch({query: 'deals=1'});
    await app.openFirstDeal();
    await app.pressButtons('Edit');
  });

  for (const [keysToSeparator, decimalKeys, expectedRate] of [
    ['5.', '05', 5.05],
    ['6,', '5', 6.5],
    ['5.', '875', 5.875],
  ] as const) {
    test(`reads ${keysToSeparator}${decimalKeys} typed with a pause after the separator`, async ({
      app,
      page,
    }) => {
      const field = app.getField('Interest rate');
      const summary = app.getButton(/^Summary/);
      await expect(summary).toContainText('12.9%');

      await field.click();
      await page.keyboard.type(keysToSeparator);
      // The pause lasts until the debounced summary has applied the typed text.
      await expect(summary).toHaveAccessibleName(/IRR (?!12\.9%)\d/);
      await expect(field).toHaveValue(keysToSeparator);
      await page.keyboard.type(decimalKeys);

      await expect(field).toHaveValue(keysToSeparator + decimalKeys);
      expect((await saveAndReadInputs(app)).ratePct).toBe(expectedRate);
    });
  }

  test('replaces a grouped amount with what is typed after a click', async ({
    app,
    page,
  }) => {
    const field = app.getField('Purchase price');
    await expect(field).toHaveValue('16,700,000');

    await field.click();
    await expect(field).toHaveValue('16700000');
    await app.waitUntilSettled();
    await page.keyboard.type('15250000');
    await field.blur();

    await expect(field).toHaveValue('15,250,000');
  });

  test('reads a pasted $1,250,000.00 as 1,250,000', async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('$1,250,000.00'));
    const field = app.getField('Purchase price');

    await field.click();
    await page.keyboard.press('ControlOrMeta+V');
    await field.blur();

    await expect(field).toHaveValue('1,250,000');
    expect((await saveAndReadInputs(app)).price).toBe(1_250_000);
  });
});

test('meets the target IRR at the price that the offer guide suggests', async ({
  app,
}) => {
  const inputs = getCaseInputs('Harbor Row');
  const fieldTexts = INPUT_KEYS.filter(key => key in inputs).map(key => [
    INPUT_FIELDS[key].label,
    String(inputs[key]),
  ]);
  await app.launch();
  await app.pressButtons('New deal');
  await app.fillFields({
    'Deal name': 'Harbor Row',
    ...Object.fromEntries(fieldTexts),
  });
  await app.pressButtons('Save');
  await expect(app.getText('$23,818,000')).toBeVisible();

  await app.pressButtons('Try price');

  await expect(app.getField('Purchase price')).toHaveValue('23,818,000');
  await expect(app.getButton(/^Summary/)).toHaveAccessibleName(
    /Levered IRR 12\.0%/,
  );
});
