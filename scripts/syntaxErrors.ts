import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

registerDynamicLanguage({kotlin, swift});

/** Tree-sitter marks unparsable text as ERROR, and inserts a missing token as an empty node. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error in `source`. */
export function findSyntaxErrorLines(
  language: 'kotlin' | 'swift',
  source: string,
): number[] {
  return findErrorNodes(parse(language, source).root()).map(
    node => node.range().start.line + 1,
  );
}
