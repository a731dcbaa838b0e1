import {describeImportError} from '../../src/utils/importMessages';

function describeInvalidField(field, dealName) {
  const error = {cause: 'invalidDeal', dealIndex: 1, dealName, field};
  return describeImportError(error, 'deals.json', '$').message;
}

test('names a file that is not a deal export', () => {
  expect(
    describeImportError({cause: 'notDealFile'}, 'notes.json', '$'),
  ).toEqual({
    title: 'Not a valid deal file',
    message: '“notes.json” is not a deal export. None of your deals changed.',
  });
});

test.each([
  ['damaged', 'This file is incomplete or was changed'],
  ['newerVersion', 'This file comes from a newer version'],
  ['noDeals', 'This file is a deal export, but it is empty'],
  ['tooLarge', 'This file is over the 5 MB limit'],
  ['unreadable', 'This file could not be opened'],
])('explains %s for a file without a name', (cause, expected) => {
  expect(describeImportError({cause}, null, '$').message).toContain(expected);
});

test.each([
  ['ltvPct', 'LTV must be a number from 0% to 90%'],
  ['units', 'Units must be a whole number from 1 to 10,000'],
  ['price', 'Purchase price must be a number above $0 and up to $1T'],
  ['name', 'Deal name must be 1 to 60 characters'],
  ['notes', 'Notes must be text of up to 1,000 characters'],
])('names the deal, the label and the range for %s', (field, expected) => {
  expect(describeInvalidField(field, 'Harbor Row')).toBe(
    `In “Harbor Row” (deal 2), ${expected}. None of your deals changed.`,
  );
});

test('identifies a deal without a name by its position', () => {
  expect(describeInvalidField('name', null)).toMatch(/^In deal 2, Deal name/);
});
