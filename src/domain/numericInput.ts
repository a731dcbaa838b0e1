import type {NumericInputType} from './inputFields';

/** Whitespace, zero-width and direction marks, and Swiss group separators. */
const IGNORED_CHARACTERS = /[\s\p{Cf}'’]/gu;
const MINUS_VARIANTS = /[−–‑]/g;

/**
 * Currency codes are listed, not matched as any letters, so that an unknown
 * multiplier such as "bn" or "cr" is refused instead of dropped.
 */
const CURRENCY_MARKS =
  /^(?:us|ca?|au?|nz|hk|mx|s|r)\$|\p{Sc}|usd|cad|aud|nzd|eur|gbp|chf|jpy|inr|mxn|aed|kr\.?|zł|rs\.?/gu;

const UNIT_SUFFIXES: Record<Exclude<NumericInputType, 'money'>, RegExp> = {
  decimal: /[%x×]$/,
  integer: /(?:units?|years?|yrs?)$/,
};

const MULTIPLIER_SUFFIX = /(?:k|mm?|million)$/;

const UNGROUPED = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** 1,250,000.50, or 12,50,000.50 in Indian grouping. */
const COMMA_GROUPED =
  /^(?:[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?$/;
/** 1.250.000,50 */
const DOT_GROUPED = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/;
/** 1.800 or 4,125: the only separator may be a decimal or a group separator. */
const THREE_DIGITS_AFTER_DOT = /^\d*\.\d{3}$/;
const THREE_DIGITS_AFTER_COMMA = /^\d*,\d{3}$/;
/** 1250,000 or 1,8000: more likely a mistyped group than a fraction. */
const MISPLACED_GROUP_COMMA = /^\d*,\d{3,}$/;

/** Returns `digits` as a JavaScript numeric literal. No grouping is allowed. */
function normalizeDecimal(digits: string): string | null {
  return UNGROUPED.test(digits) ? digits.replace(',', '.') : null;
}

/** As `normalizeDecimal`, with grouping. `exponent` is the multiplier's. */
function normalizeGrouped(digits: string, exponent: number): string | null {
  if (THREE_DIGITS_AFTER_DOT.test(digits)) {
    return exponent === 0 ? null : digits;
  }
  if (THREE_DIGITS_AFTER_COMMA.test(digits) && exponent === 6) {
    return null;
  }
  if (COMMA_GROUPED.test(digits)) {
    return digits.replaceAll(',', '');
  }
  if (DOT_GROUPED.test(digits)) {
    return digits.replaceAll('.', '').replace(',', '.');
  }
  return MISPLACED_GROUP_COMMA.test(digits) ? null : normalizeDecimal(digits);
}

function parseMoney(text: string): number | null {
  const suffix = MULTIPLIER_SUFFIX.exec(text)?.[0] ?? '';
  const exponent = suffix === '' ? 0 : suffix === 'k' ? 3 : 6;
  const digits = text.slice(0, text.length - suffix.length);
  const literal = normalizeGrouped(digits, exponent);
  // An exponent keeps 4.1M exact: 4.1 * 1e6 is 4099999.9999999995.
  return literal === null ? null : Number(`${literal}e${exponent}`);
}

function parseMagnitude(
  text: string,
  inputType: NumericInputType,
): number | null {
  if (inputType === 'money') {
    return parseMoney(text);
  }
  const digits = text.replace(UNIT_SUFFIXES[inputType], '');
  const literal =
    inputType === 'integer'
      ? normalizeGrouped(digits, 0)
      : normalizeDecimal(digits);
  return literal === null ? null : Number(literal);
}

/** Keeps a mark between digits, so that a range such as $5-$6 is refused. */
function removeCurrencyMarks(text: string): string {
  return text.replace(CURRENCY_MARKS, (mark: string, index: number) => {
    const isBetweenDigits =
      /\d/.test(text.slice(0, index)) && /\d/.test(text.slice(index));
    return isBetweenDigits ? mark : '';
  });
}

/**
 * Reads a typed or pasted number, with a dot or a comma as the decimal
 * separator. Returns null for blank, malformed or ambiguous `text`.
 */
export function parseNumericInput(
  text: string,
  inputType: NumericInputType,
): number | null {
  const compactText = text
    .replace(IGNORED_CHARACTERS, '')
    .replace(MINUS_VARIANTS, '-')
    .toLowerCase();
  const signedText = (
    inputType === 'money' ? removeCurrencyMarks(compactText) : compactText
  )
    // Spreadsheets write a negative number in parentheses.
    .replace(/^\((.*)\)(%?)$/, '-$1$2');

  const magnitude = parseMagnitude(signedText.replace(/^[+-]/, ''), inputType);
  const isAcceptable =
    inputType === 'integer' ? Number.isInteger : Number.isFinite;
  if (magnitude === null || !isAcceptable(magnitude)) {
    return null;
  }
  return signedText.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
}

/** True for refused `text` whose one separator could group digits or start a fraction. */
export function isAmbiguousNumber(
  text: string,
  inputType: NumericInputType,
): boolean {
  return (
    parseNumericInput(text, inputType) === null &&
    /^\D*\d+(?:\.\d{3}|,\d{3}\s*mm?)\s*\p{Sc}?$/iu.test(text) &&
    inputType !== 'decimal'
  );
}
