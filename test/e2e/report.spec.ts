import {expect, test, type Page} from '@playwright/test';
import {PDFParse} from 'pdf-parse';
import type {DealContent} from '../../src/domain/deal';
import {buildReportHtml, type ReportOptions} from '../../src/report/reportHtml';
import {buildDeal, getCaseInputs} from '../support/dealBuilders';

const MARGIN = '0.5in';

/** WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt. */
const IOS_PRINT_OPTIONS = {
  scale: 0.8 / 0.75,
  margin: {top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN},
};

/** Prints the report on US Letter and returns the text of each page. */
async function printReport(
  page: Page,
  content: DealContent,
  platform: ReportOptions['platform'] = 'android',
): Promise<string[]> {
  await page.setContent(
    buildReportHtml({
      content,
      currencySymbol: '$',
      createdAt: new Date(2026, 2, 5),
      platform,
    }),
  );
  const data = await page.pdf({
    format: 'Letter',
    ...(platform === 'ios' && IOS_PRINT_OPTIONS),
  });
  const parser = new PDFParse({data});
  const {pages} = await parser.getText();
  await parser.destroy();
  return pages.map(({text}) => text.replace(/\s+/g, ' '));
}

test('prints Returns and Sources & Uses on page 1', async ({page}) => {
  const [text] = await printReport(page, buildDeal());

  for (const expected of [
    'Alder Flats',
    'Returns',
    'Levered IRR 12.9%',
    'Equity multiple 1.71x',
    'Cap rate 7.23%',
    'Sources & Uses',
    'Senior debt $10,855,000',
    'Total uses $17,382,550',
    'Net operating income (NOI) $1,207,296',
    'Interest rate 5.9%',
  ]) {
    expect(text).toContain(expected);
  }
});

test('prints the waterfall, the sale and the grid on page 2', async ({
  page,
}) => {
  const [, text] = await printReport(page, buildDeal());

  for (const expected of [
    '1 1,207,296 −640,445 566,851 −24,000 542,851 0 542,851 10,855,000',
    'Net sale proceeds $8,496,177',
    '7.25% 4.3% 8.9% 12.9% 16.6% 20.0%',
  ]) {
    expect(text).toContain(expected);
  }
});

for (const name of ['<img src=x>', 'A/B: "Phase 2" & Résidence']) {
  test(`prints the name ${name} as text`, async ({page}) => {
    const [text] = await printReport(page, buildDeal({name}));

    expect(text).toContain(name);
  });
}

const DEALS_BY_TITLE = {
  'a 1-year hold': buildDeal({inputs: {holdYears: 1}}),
  'a 15-year loss with a name of 60 emoji': buildDeal({
    name: '🏢'.repeat(60),
    inputs: {...getCaseInputs('sign change without a root'), holdYears: 15},
  }),
  'a 15-year hold at the maximum price, with a 60-character name': buildDeal({
    name: 'W'.repeat(60),
    estimatedInputs: ['opexPerUnitYr', 'exitCapPct'],
    inputs: {
      price: 1e12,
      units: 10_000,
      avgMonthlyRent: 1e6,
      opexPerUnitYr: 9_999_999.55,
      rentPremiumMonthly: 100,
      holdYears: 15,
    },
  }),
};

for (const platform of ['android', 'ios'] as const) {
  for (const [title, deal] of Object.entries(DEALS_BY_TITLE)) {
    test(`fits ${title} on two pages at the ${platform} scale`, async ({
      page,
    }) => {
      expect(await printReport(page, deal, platform)).toEqual([
        expect.stringContaining('Page 1 of 2'),
        expect.stringContaining('Page 2 of 2'),
      ]);
    });
  }
}
