const ACRONYM = /^(?:[CS]UNY|UC|LIU|[B-DF-HJ-NP-TV-XZ]{3,})$/;
const MINOR_WORD = /^(?:OF|THE|AT|IN|AND|FOR|DE|DEL)$/;

/** Public registers write names in capitals: "UNIVERSITY OF IOWA" → "University of Iowa". */
export function formatCampusName(name: string): string {
  const isAllCapitals = name === name.toUpperCase() && name.includes(' ');
  if (!isAllCapitals) return name;
  return name.replace(/\p{L}[\p{L}'’]*/gu, (word, offset: number) => {
    if (ACRONYM.test(word)) return word;
    if (offset > 0 && MINOR_WORD.test(word)) return word.toLowerCase();
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}
