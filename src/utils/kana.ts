const KATAKANA_OFFSET = 0x60;

/** Converts hiragana and half-width kana to katakana, with single spaces, as the server stores it. */
export function normalizeKana(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[ぁ-ゖゝゞ]/g, character =>
      String.fromCharCode(character.charCodeAt(0) + KATAKANA_OFFSET),
    )
    .replace(/[-−]/g, 'ー')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isKanaName(text: string): boolean {
  return /^[ァ-ヾ ]+$/.test(normalizeKana(text));
}

/** Whether a domestic bank transfer can carry every character of `text`. */
export function isHolderName(text: string): boolean {
  return /^[ァ-ヾa-z\d ()./]+$/i.test(normalizeKana(text));
}
