/** Derives, from codegen's output, the declarations that the billing bridge must contain. */

/** Converts each abstract method of the generated Java class to its Kotlin override. */
export function buildKotlinDeclarations(javaSpec: string): string[] {
  const methods = javaSpec.matchAll(/public abstract void (\w+)\((.*)\);/g);
  return Array.from(methods, ([, name, parameters]) => {
    const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, '$2: $1');
    return `override fun ${name}(${kotlinParameters})`;
  });
}

function extractProtocolMethods(header: string): string[] {
  const protocol = header.match(/@protocol[^]*?@end/)?.[0] ?? '';
  return protocol.match(/- \(void\)[^;]+/g) ?? [];
}

/** Converts each method of the generated protocol to the start of its definition. */
export function buildObjectiveCDeclarations(header: string): string[] {
  return extractProtocolMethods(header).map(method => `${method} {`);
}

/** Converts each method of the generated protocol to a Swift attribute with the same selector. */
export function buildSwiftDeclarations(header: string): string[] {
  return extractProtocolMethods(header).map(
    method => `@objc(${method.match(/\w+:/g)?.join('')})`,
  );
}

function normalizeFormatting(source: string): string {
  return source.replace(/\s/g, '').replaceAll(',)', ')');
}

/** Ignores whitespace and trailing commas. Throws when `declarations` is empty. */
export function findMissingDeclarations(
  source: string,
  declarations: string[],
): string[] {
  if (declarations.length === 0) {
    throw new Error(
      'declarations is empty: no method matched in the codegen output',
    );
  }
  const normalizedSource = normalizeFormatting(source);
  return declarations.filter(
    declaration => !normalizedSource.includes(normalizeFormatting(declaration)),
  );
}
