/** Returns the ASCII digits of `text`, converting full-width ones. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
