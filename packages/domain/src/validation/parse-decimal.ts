export type DecimalResult = { isValid: true; value: number } | { isValid: false; message: string };

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is one thousand in English and one in French.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a number as a user types it, with a point or a comma as the decimal separator. */
export function parseDecimal(input: string): DecimalResult {
  const text = input.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(text)) {
    return { isValid: false, message: 'Enter one number, such as 10 or 2.5' };
  }

  const value = Number(text.replace(',', '.'));
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    return {
      isValid: false,
      message: `Enter ${value} or ${text.replace(',', '')}, without the comma`,
    };
  }
  return { isValid: true, value };
}
