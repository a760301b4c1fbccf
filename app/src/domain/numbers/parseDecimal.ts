const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,.' ]\d{2,3})*[,.' ]\d{3}$/;

/** Full-width characters and no-break spaces. NFKC on all text would also turn 10⁹ into 109. */
const COMPATIBILITY_CHARACTER_PATTERN = /[\uff0c-\uff19\u00a0\u202f]/g;

function normalizeText(text: string): string {
  return text
    .replace(COMPATIBILITY_CHARACTER_PATTERN, (character) => character.normalize('NFKC'))
    .trim();
}

/**
 * Parses a number with a decimal point or a decimal comma. Returns null if `text` is not a number,
 * or if its comma could also be a thousands separator, as in "1,250".
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeText(text);
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_COMMA_PATTERN.test(normalizedText)) {
    return null;
  }
  const value = Number(normalizedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Parses an integer with digit grouping, such as "210,000" or "2,10,000". Returns null otherwise. */
export function parseGroupedInteger(text: string): number | null {
  const normalizedText = normalizeText(text);
  return GROUPED_INTEGER_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ''))
    : null;
}
