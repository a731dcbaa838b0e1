import fc from 'fast-check';
import type {DealContent} from '../../src/domain/deal';
import {INPUT_FIELDS} from '../../src/domain/inputFields';
import {buildReportHtml, type ReportOptions} from '../../src/report/reportHtml';
import {dealInputsArbitrary} from '../support/dealArbitraries';
import {buildDeal, getCaseInputs} from '../support/dealBuilders';

function buildHtml(
  content: Partial<DealContent>,
  options: Partial<ReportOptions> = {},
) {
  return buildReportHtml({
    content: buildDeal(content),
    currencySymbol: '$',
    createdAt: new Date(2026, 2, 5, 23, 30),
    platform: 'ios',
    ...options,
  });
}

test('dates the report in local time', () => {
  expect(buildHtml({})).toContain('March 5, 2026');
});

test.each(Object.values(INPUT_FIELDS))(
  'lists the assumption $label',
  ({label}) => {
    const html = buildHtml({inputs: getCaseInputs('Juniper Court')});

    expect(html.slice(html.indexOf('>Assumptions<'))).toContain(`>${label}<`);
  },
);

test('marks only the estimated inputs', () => {
  const html = buildHtml({estimatedInputs: ['exitCapPct']});

  expect(html.match(/[\w ]+\(estimate\)/g)).toEqual([
    'Exit cap rate (estimate)',
  ]);
});

test('holds no notes, targets, warnings or offer', () => {
  const html = buildHtml({
    inputs: getCaseInputs('Harbor Row'),
    notes: 'Seller is in a hurry',
  });

  expect(html).not.toMatch(
    /hurry|target|minimum|Negative leverage|offer|23,818/i,
  );
});

test.each([
  ['100% vacancy', 'n/a: The equity is not recovered.'],
  ['negative cash flow in every year', '0.78x counting $2.75M more cash'],
])('gives the case "%s" the note "%s"', (caseName, note) => {
  expect(buildHtml({inputs: getCaseInputs(caseName)})).toContain(note);
});

test('escapes the name and the currency symbol', () => {
  const html = buildHtml(
    {name: '</title><img src=x>'},
    {currencySymbol: '<i>'},
  );

  expect(html).toContain('&lt;/title&gt;&lt;img src=x&gt;');
  expect(html).not.toMatch(/<img|<i>/);
});

test('has no script and no external resource', () => {
  expect(buildHtml({})).not.toMatch(/<script|<link|src=|href=|url\(|@import/);
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('sets a page margin on %s: %p', (platform, expected) => {
  expect(buildHtml({}, {platform}).includes('@page')).toBe(expected);
});

test('writes no NaN, Infinity or undefined for any valid deal', () => {
  fc.assert(
    fc.property(dealInputsArbitrary, inputs => {
      expect(buildHtml({inputs})).not.toMatch(/NaN|Infinity|undefined|null/);
    }),
    {seed: 4, numRuns: 100},
  );
});
