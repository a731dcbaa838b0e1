import {
  buildDuplicateName,
  countCodePoints,
  resolveDealName,
} from '../../src/domain/dealName';

test.each([
  ['  Alder Flats ', 'Alder Flats'],
  ['', '50-unit deal'],
  [' \u00a0\t', '50-unit deal'],
])('resolves the typed name %j to %j', (typedName, expected) => {
  expect(resolveDealName(typedName, 50)).toBe(expected);
});

test('counts an emoji as one code point', () => {
  expect(countCodePoints('🏢東é')).toBe(3);
});

test.each([
  ['Alder Flats', 'Alder Flats copy'],
  ['a'.repeat(60), `${'a'.repeat(55)} copy`],
  ['🏢'.repeat(60), `${'🏢'.repeat(55)} copy`],
  [`${'a'.repeat(54)} Court`, `${'a'.repeat(54)} copy`],
])('names the duplicate of %j within 60 code points', (name, expected) => {
  expect(buildDuplicateName(name)).toBe(expected);
});
