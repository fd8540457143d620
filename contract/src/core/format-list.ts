/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}
