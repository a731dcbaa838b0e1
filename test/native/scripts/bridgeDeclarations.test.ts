import {
  buildKotlinDeclarations,
  buildObjectiveCDeclarations,
  buildSwiftDeclarations,
  findMissingDeclarations,
} from '../../../scripts/bridgeDeclarations';

const javaSpec = 'public abstract void buy(String id, Promise promise);';
const header =
  '@protocol Spec\n- (void)buy:(NSString *)id\n resolve:(Block)resolve;\n@end';

describe.each([
  [
    'Kotlin',
    buildKotlinDeclarations(javaSpec),
    'override fun buy(\n id: String,\n promise: Promise,\n) {}',
  ],
  [
    'Objective-C',
    buildObjectiveCDeclarations(header),
    '- (void)buy:(NSString *)id resolve:(Block)resolve\n{}',
  ],
  ['Swift', buildSwiftDeclarations(header), '@objc(buy:resolve:)'],
])('a %s implementation', (_language, declarations, source) => {
  test('matches in any formatting', () => {
    expect(findMissingDeclarations(source, declarations)).toEqual([]);
  });

  test('is reported when a parameter differs', () => {
    const changedSource = source.replace(/String|resolve:/, 'Other');

    expect(findMissingDeclarations(changedSource, declarations)).toHaveLength(
      1,
    );
  });
});

test('throws when the codegen output has no method', () => {
  expect(() =>
    findMissingDeclarations('', buildKotlinDeclarations('')),
  ).toThrow('declarations is empty');
});
