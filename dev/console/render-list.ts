const MAX_ROW_COUNT = 40;

export function renderList(rows: string[], emptyText: string): string {
  if (rows.length === 0) return `<p class="hint">${emptyText}</p>`;
  return `<ul>${rows.slice(0, MAX_ROW_COUNT).join('')}</ul>`;
}
