import escapeHtml from 'escape-html';
import { printStylesheet } from '../../theme/print-stylesheet';

export interface DocumentSection {
  heading: string;
  text?: string;
  rows?: [label: string, value: string][];
}

function buildSectionHtml({ heading, text, rows }: DocumentSection, index: number): string {
  const headingTag = index === 0 ? 'h1' : 'h2';
  const rowsHtml = rows?.map(
    ([label, value]) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  return [
    `<${headingTag}>${escapeHtml(heading)}</${headingTag}>`,
    text ? `<p>${escapeHtml(text)}</p>` : '',
    rowsHtml ? `<table>${rowsHtml.join('')}</table>` : '',
  ].join('');
}

/** A printable page with all text escaped. `title` becomes a browser's suggested file name. */
export function buildDocumentHtml(
  title: string,
  sections: DocumentSection[],
  watermark?: string,
): string {
  const watermarkHtml = watermark ? `<aside>${escapeHtml(watermark)}</aside>` : '';
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${printStylesheet}</style>
</head>
<body>${watermarkHtml}<header>Semestay</header>${sections.map(buildSectionHtml).join('')}</body>
</html>`;
}
