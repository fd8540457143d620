const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);
const EXPANSIONS = new Map([...ABBREVIATIONS].map(([word, abbreviation]) => [abbreviation, word]));

// Unicode gives these letters no decomposition.
const ASCII_LETTERS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }),
);

const STOP_WORDS = new Set(['the', 'of', 'at', 'in', 'and', 'for']);

/** Lowercase words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => ASCII_LETTERS.get(letter) ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "São Paulo" → "saopaulo" */
export function toSearchKey(text: string): string {
  return splitIntoWords(text).join('');
}

/** "St. Paul" → "stpaul" and "saintpaul" */
export function buildNameKeys(name: string): string[] {
  const words = splitIntoWords(name);
  const joinWords = (replacements: Map<string, string>): string =>
    words.map((word) => replacements.get(word) ?? word).join('');
  return [...new Set([words.join(''), joinWords(ABBREVIATIONS), joinWords(EXPANSIONS)])];
}

function joinInitials(words: string[]): string {
  return words.map((word) => (STOP_WORDS.has(word) ? '' : [...word][0])).join('');
}

/** "University of California, Berkeley" is found by any of its words, "UC Berkeley" and "UCB". */
export function buildCampusKeys(name: string): string[] {
  const words = splitIntoWords(name);
  const keys = words.flatMap((word, index) => {
    if (index > 0 && STOP_WORDS.has(word)) return [];
    const remainingWords = words.slice(index);
    const initials = joinInitials(words.slice(0, index));
    // One initial followed by a word would match unrelated prefixes.
    const shortForms = initials.length > 1 ? [initials + remainingWords.join('')] : [];
    return [...buildNameKeys(remainingWords.join(' ')), ...shortForms];
  });
  return [...new Set([...keys, joinInitials(words)])];
}
