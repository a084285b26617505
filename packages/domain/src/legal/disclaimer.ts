export const DISCLAIMER =
  'This app is not a medical, clinical, diagnostic, therapeutic or emergency service, and does not replace professional judgment.';
