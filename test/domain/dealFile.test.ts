import fc from 'fast-check';
import {parseDealFile, serializeDealFile} from '../../src/domain/dealFile';
import versionOneFile from '../fixtures/deal-file-v1.json';
import {dealInputsArbitrary} from '../support/dealArbitraries';
import {buildDeal} from '../support/dealBuilders';

const VERSION_ONE_TEXT = JSON.stringify(versionOneFile, null, 2);
const [BASE_DEAL] = versionOneFile.deals;

function buildFileText(overrides) {
  return JSON.stringify({...versionOneFile, ...overrides});
}

function parseWithDealFields(fields) {
  return parseDealFile(buildFileText({deals: [{...BASE_DEAL, ...fields}]}));
}

function exportAndImport(deals, includeNotes = true) {
  return parseDealFile(serializeDealFile(deals, {includeNotes}));
}

function reverseKeys(_key, value) {
  return typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('a version 1 file', () => {
  test.each([
    ['as exported', VERSION_ONE_TEXT],
    ['with a byte order mark', `\ufeff${VERSION_ONE_TEXT}`],
    ['with CRLF line endings', VERSION_ONE_TEXT.replaceAll('\n', '\r\n')],
    ['with tabs', `\n${JSON.stringify(versionOneFile, null, '\t')}\n\n`],
    ['minified', JSON.stringify(versionOneFile)],
    ['with reordered keys', JSON.stringify(versionOneFile, reverseKeys)],
    ['with exponents', VERSION_ONE_TEXT.replace('16700000', '1.67E+7')],
    ['with unknown fields', VERSION_ONE_TEXT.replaceAll('{', '{"tag": [1],')],
  ])('imports %s', (_description, text) => {
    expect(parseDealFile(text)).toStrictEqual({
      ok: true,
      deals: versionOneFile.deals,
    });
  });

  test('is reproduced exactly by deals without optional fields', () => {
    expect(serializeDealFile(versionOneFile.deals, {includeNotes: true})).toBe(
      `${VERSION_ONE_TEXT}\n`,
    );
  });
});

describe('timestamps', () => {
  test.each([
    '2027-01-04T15:00:00Z',
    '2027-01-04T10:00:00-05:00',
    '2027-01-04T20:30:00.123456+05:30',
    '2027-01-04T15:00:00',
  ])('keeps %s', updatedAt => {
    expect(parseWithDealFields({updatedAt}).deals[0].updatedAt).toBe(updatedAt);
  });

  test.each([
    ['2027-01-04T20:30:00+0530', '2027-01-04T20:30:00+05:30'],
    ['2027-01-04T10:00:00-05', '2027-01-04T10:00:00-05:00'],
    ['2027-01-04 15:00:00Z', '2027-01-04T15:00:00Z'],
    ['2027-01-04T15:00Z', '2027-01-04T15:00:00Z'],
  ])('expands %s to %s', (updatedAt, expected) => {
    expect(parseWithDealFields({updatedAt}).deals[0].updatedAt).toBe(expected);
  });
});

describe('optional fields', () => {
  test.each([
    {notes: null, estimatedInputs: null},
    {notes: ' ', estimatedInputs: []},
    {inputs: {...BASE_DEAL.inputs, renovationYears: null}},
  ])('are absent when unused (%#)', fields => {
    expect(parseWithDealFields(fields).deals).toStrictEqual([BASE_DEAL]);
  });

  const annotatedDeal = buildDeal({
    notes: 'Roof is new.\nCall the broker.',
    estimatedInputs: ['exitCapPct'],
    inputs: {rentPremiumMonthly: 175, renovationYears: 2},
  });

  test('survive a round trip', () => {
    expect(exportAndImport([annotatedDeal]).deals).toEqual([annotatedDeal]);
  });

  test('exclude the notes on request', () => {
    const {notes, ...dealWithoutNotes} = annotatedDeal;

    expect(exportAndImport([annotatedDeal], false).deals).toStrictEqual([
      dealWithoutNotes,
    ]);
  });
});

describe('a refused file', () => {
  test.each([
    ['plain text', 'Call the broker on Monday', 'notDealFile'],
    ['an empty file', '', 'notDealFile'],
    ['a truncated file', VERSION_ONE_TEXT.slice(0, 900), 'damaged'],
    ['a bare array', JSON.stringify(versionOneFile.deals), 'notDealFile'],
    ['another format', '{"format":"x","schemaVersion":2}', 'notDealFile'],
    ['version 0', buildFileText({schemaVersion: 0}), 'damaged'],
    ['deals as an object', buildFileText({deals: {}}), 'damaged'],
    ['deep nesting', '['.repeat(1e5) + ']'.repeat(1e5), 'notDealFile'],
    ['version 2', buildFileText({schemaVersion: 2, deals: 0}), 'newerVersion'],
    [
      'a version 2 deal',
      buildFileText({deals: [{schemaVersion: 2}]}),
      'newerVersion',
    ],
    ['an empty list', buildFileText({deals: []}), 'noDeals'],
    ['5,000,001 bytes', VERSION_ONE_TEXT.padEnd(5_000_001), 'tooLarge'],
    ['5,100,000 bytes of CJK text', '東'.repeat(1_700_000), 'tooLarge'],
  ])('reports the cause for %s', (_description, text, cause) => {
    expect(parseDealFile(text)).toEqual({ok: false, error: {cause}});
  });

  test('identifies the invalid deal and returns no other', () => {
    const invalidDeal = buildDeal({name: 'Harbor Row', inputs: {ltvPct: 95}});

    expect(
      parseDealFile(buildFileText({deals: [BASE_DEAL, invalidDeal]})),
    ).toEqual({
      ok: false,
      error: {
        cause: 'invalidDeal',
        dealIndex: 1,
        dealName: 'Harbor Row',
        field: 'ltvPct',
      },
    });
  });

  test.each([
    ['price', 0],
    ['price', '16700000'],
    ['units', 96.5],
    ['holdYears', undefined],
    ['exitCapPct', null],
    ['renovationYears', 6],
  ])('names the input %s when it is %j', (key, value) => {
    const inputs = {...BASE_DEAL.inputs, [key]: value};

    expect(parseWithDealFields({inputs}).error.field).toBe(key);
  });

  test.each([
    ['id', ''],
    ['name', ' '],
    ['name', '🏢'.repeat(61)],
    ['notes', 'a'.repeat(1001)],
    ['createdAt', '2027-02-30T00:00:00Z'],
    ['updatedAt', '01/02/2027'],
    ['schemaVersion', undefined],
    ['inputs', []],
    ['estimatedInputs', 'exitCapPct'],
    ['estimatedInputs', ['EXITCAPPCT']],
  ])('names the invalid field %s (%#)', (key, value) => {
    expect(parseWithDealFields({[key]: value}).error.field).toBe(key);
  });

  test('names a field that is nested 100,000 deep', () => {
    const nesting = '['.repeat(1e5) + ']'.repeat(1e5);
    const text = VERSION_ONE_TEXT.replace('16700000', nesting);

    expect(parseDealFile(text).error.field).toBe('price');
  });
});

test('imports a file of exactly 5,000,000 bytes', () => {
  expect(parseDealFile(VERSION_ONE_TEXT.padEnd(5_000_000)).ok).toBe(true);
});

test('reads a name as one trimmed line', () => {
  const {deals} = parseWithDealFields({name: ' Alder\r\nFlats\u0000'});

  expect(deals[0].name).toBe('Alder Flats');
});

test('keeps a repeated id for the importer to replace', () => {
  const {deals} = parseDealFile(buildFileText({deals: [BASE_DEAL, BASE_DEAL]}));

  expect(deals).toEqual([BASE_DEAL, BASE_DEAL]);
});

test.each([
  '<img src=x>',
  'A/B: "Phase 2"',
  '..',
  'Résidence 東京',
  '🏢'.repeat(60),
])('keeps the name %s through a round trip', name => {
  expect(exportAndImport([buildDeal({name})]).deals[0].name).toBe(name);
});

test('exports and imports any valid deals unchanged', () => {
  fc.assert(
    fc.property(fc.array(dealInputsArbitrary, {minLength: 1}), inputsList => {
      const deals = inputsList.map(inputs => ({...buildDeal(), inputs}));
      expect(exportAndImport(deals)).toEqual({ok: true, deals});
    }),
    {seed: 3},
  );
});

test('returns a result for any text or JSON value in any position', () => {
  const valueArbitrary = fc.jsonValue();
  const dealArbitrary = fc.oneof(
    valueArbitrary,
    fc
      .tuple(
        fc.constantFrom(...Object.keys(BASE_DEAL), 'notes', 'estimatedInputs'),
        valueArbitrary,
      )
      .map(([key, value]) => ({...BASE_DEAL, [key]: value})),
  );
  const textArbitrary = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.json(),
    dealArbitrary.map(deal => buildFileText({deals: [deal]})),
  );

  fc.assert(
    fc.property(textArbitrary, text => {
      expect(parseDealFile(text).ok).toEqual(expect.any(Boolean));
    }),
    {seed: 4, numRuns: 1000},
  );
});
