type NumberInputError = 'invalid' | 'ambiguous';

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** 1,500 is fifteen hundred in English and one and a half in Portuguese. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([.,\s])\d{3}(\1\d{3})*$/;

function normalizeInput(text: string) {
  return text.trim().replace('\u2212', '-');
}

/** Reads a decimal point or a decimal comma, whatever the device's region. */
export function parseDecimal(input: string): number | NumberInputError {
  const text = normalizeInput(input);
  if (AMBIGUOUS_NUMBER.test(text)) {
    return 'ambiguous';
  }
  return PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : 'invalid';
}

/** Accepts thousands separators, which cannot be decimal ones in a whole number. */
export function parseInteger(input: string): number | NumberInputError {
  const text = normalizeInput(input);
  const value = GROUPED_INTEGER.test(text)
    ? Number(text.replace(/[.,\s]/g, ''))
    : parseDecimal(text);
  return Number.isInteger(value) ? value : 'invalid';
}

/** Writes `value` with the region's decimal separator, so that `parseDecimal` reads it back. */
export function formatDecimalInput(value: number, locale: string): string {
  const usesComma = (1.5).toLocaleString(locale).includes(',');
  const text = String(value).replace('.', usesComma ? ',' : '.');
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}
