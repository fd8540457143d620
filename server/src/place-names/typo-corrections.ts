const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** A shorter key is one typo away from too many names, and a longer one has too many corrections. */
const CORRECTABLE_KEY = /^[a-z]{4,40}$/;

function listSingleEdits(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_value, index) => {
    const [head, tail] = [key.slice(0, index), key.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

/** The keys that one typo turns into `key`. Doubling the wrong letter ("cincinatti") counts as one. */
export function listTypoCorrections(key: string): string[] {
  if (!CORRECTABLE_KEY.test(key)) return [];
  const undoubled = key.replace(/(.)\1/g, '$1');
  const redoubled = [...undoubled].map(
    (_letter, index) => undoubled.slice(0, index + 1) + undoubled.slice(index),
  );
  return [...new Set([...listSingleEdits(key), ...redoubled])];
}
