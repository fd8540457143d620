import { decodeHTML } from 'entities';

/** Lines that are no name: a link, a `.group` marker, or text in an unknown encoding. */
const UNUSABLE_LINE = /^$|^(?:\.|www\.|https?:)|[\uFFFD\0]/;

/** "University of Michigan - Flint" → "University of Michigan" */
function removeCampus(name: string): string {
  return name.replace(/(?: - |, ).*/, '');
}

/**
 * The name for a badge, from a swot file with one name a line. Where the lines name several
 * campuses or colleges of one school, it is the school's name; otherwise it is the first line.
 */
export function chooseSchoolName(fileText: string): string | null {
  const names = fileText
    .split('\n')
    .map((line) => decodeHTML(line).trim())
    .filter((line) => !UNUSABLE_LINE.test(line));
  const stems = [...new Set(names)].map(removeCampus);
  const sharedStem = stems.find((stem, index) => stems.includes(stem, index + 1));
  const parentName = names.find((name) => names[0]?.endsWith(` - ${name}`));
  return sharedStem ?? parentName ?? names[0] ?? null;
}
