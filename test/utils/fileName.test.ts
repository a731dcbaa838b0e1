import fc from 'fast-check';
import {buildFileBaseName} from '../../src/utils/fileName';

test.each([
  ['Alder Flats', 'Alder Flats'],
  ['Résidence 東京', 'Résidence 東京'],
  ['<img src=x>', 'img src=x'],
  ['A/B: "Phase 2"', 'A B Phase 2'],
  ['Lot #4, 50% leased?', 'Lot 4, 50 leased'],
  ['../../deals', 'deals'],
  ['12 Main St.', '12 Main St'],
  ['Line\nbreak\u0000', 'Line break'],
  ['Alder\u202efdp', 'Alderfdp'],
  ['Half \ud83c', 'Half'],
  ['..', 'Deal'],
  ['🏢'.repeat(60), '🏢'.repeat(30)],
])('turns the deal name %j into %j', (dealName, expected) => {
  expect(buildFileBaseName(dealName)).toBe(expected);
});

test('gives a visible, short name without path syntax for any text', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'/\\:*?"<>|%#. \n'),
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 60, size: 'max'}), dealName => {
      const baseName = buildFileBaseName(dealName);
      expect(baseName).toMatch(/^(?![. ])[^/\\:*?"<>|%#\n]+$/);
      expect(Buffer.byteLength(baseName)).toBeLessThanOrEqual(120);
    }),
    {seed: 5},
  );
});
