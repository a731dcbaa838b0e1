import {findSyntaxErrorLines} from '../../../scripts/syntaxErrors';

test.each([
  ['swift', 'func f() {\n  g(1)\n}\n'],
  ['kotlin', 'fun f() {\n  g(1)\n}\n'],
])('accepts valid %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

test.each([
  ['swift', 'func f() {\n  g(1\n}\n'],
  ['swift', 'class A {\n  func f() {\n}\n'],
  ['kotlin', 'fun f() {\n  g(1\n}\n'],
  ['kotlin', 'class A {\n  fun f() {\n}\n'],
])('rejects the %s source %j', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});
