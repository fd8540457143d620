const EXPANSIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    e: 'east',
    s: 'south',
    w: 'west',
    u: 'university',
    uni: 'university',
    univ: 'university',
  }),
);

// Unicode gives these letters no decomposition.
const ASCII_LETTERS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }),
);

/** Most of the names that a load reads need no folding. */
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;
const STOP_WORDS = new Set(['the', 'of', 'at', 'in', 'and', 'for']);

/** Lowercase words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase().split(' ');
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’ʻʼ`]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => ASCII_LETTERS.get(letter) ?? letter);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function omitStopWords(words: string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word));
}

/** "São Paulo" → "saopaulo" */
export function toSearchKey(text: string): string {
  return splitIntoWords(text).join('');
}

/**
 * The key of `words` as written, and the key without abbreviations or stop words: "univofmich" and
 * "universitymich". The last word stays as it is, because it may be a prefix or a state's code.
 */
export function buildSearchKeys(words: string[]): string[] {
  const key = words.join('');
  const expandedWords = omitStopWords(words.slice(0, -1)).map(
    (word) => EXPANSIONS.get(word) ?? word,
  );
  const expandedKey = expandedWords.join('') + (words.at(-1) ?? '');
  return expandedKey === key ? [key] : [key, expandedKey];
}
