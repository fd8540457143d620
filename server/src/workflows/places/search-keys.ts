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
  return [...new Set([joinWords(ABBREVIATIONS), joinWords(EXPANSIONS)])];
}

/** A campus is found from the start of any word of its name, and by its initials. */
export function buildCampusKeys(name: string): string[] {
  const words = splitIntoWords(name);
  const suffixKeys = words.flatMap((word, index) =>
    index > 0 && STOP_WORDS.has(word) ? [] : buildNameKeys(words.slice(index).join(' ')),
  );
  const initials = words.flatMap((word) => (STOP_WORDS.has(word) ? [] : [[...word][0]])).join('');
  return [...new Set([...suffixKeys, initials])];
}
