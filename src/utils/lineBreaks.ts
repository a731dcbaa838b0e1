const NO_BREAK_SPACE = '\u00A0';
const NO_BREAK_HYPHEN = '\u2011';
const WORD_JOINER = '\u2060';

/** Joins `parts` with dots. A line can break between parts, never inside one. */
export function joinFacts(parts: readonly string[]): string {
  return parts
    .map(part =>
      part.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', NO_BREAK_HYPHEN),
    )
    .join(`${NO_BREAK_SPACE}· `);
}

/** A line can otherwise break between "−" and "$", so that a loss reads as a gain. */
export function bindMinusSigns(text: string): string {
  return text.replace(/−(?=[^\s\d])/g, `−${WORD_JOINER}`);
}
