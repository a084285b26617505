export const CONFIRMATION_WORD = 'DELETE';

/** Ignores case, and the space that a keyboard adds after a suggested word. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === CONFIRMATION_WORD;
}
