/** What Word pastes for its Symbol and Wingdings signs, and the emoji that mark a status in a sheet. */
const pastedAs = {
  '•': '\uf0b7\uf09f',
  '▪': '\uf0a7\uf06e',
  '❖': '\uf076',
  '➢': '\uf0d8\u2b9a',
  '→': '\uf0e0\uf0ae\u{1f86a}',
  '←': '\uf0df\uf0ac\u{1f868}',
  '⇒': '\uf0e8\uf0f0\uf0de\u{1f87a}',
  '≥': '\uf0b3',
  '≤': '\uf0a3',
  '✓': '\uf0fc',
  '✗': '\uf0fb',
  '☐': '\uf0a8\uf06f\uf071',
  '☑': '\uf0fe',
  '☒': '\uf0fd',
  '✔': '✅',
  '✘': '❌❎',
  '★': '⭐',
  '!': '❗',
  '?': '❓',
};

/** What to print for a character that no font has. An empty box would lose it, so the last resort is its code point. */
export function lookalikeOf(letter: string): string {
  const plain =
    Object.entries(pastedAs).find(([, pasted]) => pasted.includes(letter))?.[0] ?? letter.normalize('NFKD');
  return plain === letter
    ? `[U+${letter.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`
    : plain;
}
