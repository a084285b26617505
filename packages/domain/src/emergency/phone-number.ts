/** A number copied from a contacts app can carry direction marks and non-breaking hyphens. */
const SEPARATOR_PATTERN = /[\s()[\].\-\u200e\u200f\u2010-\u2015\u202a-\u202e]/g;
/** A service such as 211, a North American number with its area code, or an international number. */
const NUMBER_PATTERN = /^(\d{3}|(\+?1)?[2-9]\d{9}|\+[2-9]\d{6,14})$/;
const EXTENSION_PATTERN = /(?:,?(?:extension|ext|poste|x|#):?|,)(\d{1,8})$/i;

/** Returns the tel: URL of `phoneNumber`, or null unless it is exactly one complete number. */
export function getCallUrl(phoneNumber: string): string | null {
  // The trunk prefix in "+44 (0)20 …" is not dialled from abroad.
  const compactText = phoneNumber.replace('(0)', '').replace(SEPARATOR_PATTERN, '');
  const [number = '', extension] = compactText.split(EXTENSION_PATTERN);
  if (!NUMBER_PATTERN.test(number)) return null;

  // The dialers of iOS and Android pause at a comma, then send the remaining digits as tones.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
