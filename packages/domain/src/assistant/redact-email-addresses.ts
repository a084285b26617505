// The bounds are those of RFC 5321, and keep the search linear in the length of the text.
const EMAIL_ADDRESS_PATTERN = /[^\s@<>(),;:"]{1,64}@(?:[^\s@<>(),;:".]{1,63}\.){1,8}[a-z]{2,63}/gi;

export function redactEmailAddresses(text: string): string {
  return text.includes('@') ? text.replace(EMAIL_ADDRESS_PATTERN, '[e-mail address]') : text;
}
