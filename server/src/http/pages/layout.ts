import { contentPageNames, contentPageTitles } from '@semestay/contract/operations';
import type { Response } from 'express';
import { fontLinks } from './fonts';
import { html, Html } from './html';
import { pageStyles } from './styles';

/** A server-rendered page that needs no account and runs no script. */
export interface Page {
  title: string;
  content: Html;
  /** The HTTP status. The default is 200. */
  status?: number;
  /** Open Graph properties for a link preview, without their `og:` prefix. */
  preview?: Record<string, string | undefined>;
  /** CSS added to the shared styles. It is not escaped. */
  styles?: string;
  isIndexable?: boolean;
}

const logo = html`<svg viewBox="-7 -7 110 110" width="36" height="36" aria-hidden="true">
  <rect x="-7" y="-7" width="110" height="110" rx="31" fill="#c63c12" />
  <path
    d="M48 20 79 35 48 50 17 35Z M29 50 48 59 67 50V75H56V71a8 8 0 0 0-16 0v4H29Z M79 35V53l-1.5 6h3L79 53"
    fill="#fff"
    stroke="#fff"
    stroke-width="4"
    stroke-linejoin="round"
  />
</svg>`;

const footerLinks = contentPageNames.map(
  (name) => html`<a href="/${name}">${contentPageTitles[name]}</a>`,
);

function renderPreviewTags({ title, preview }: Page): Html[] {
  return Object.entries({ site_name: 'Semestay', type: 'website', title, ...preview })
    .filter(([, content]) => content)
    .map(([name, content]) => html`<meta property="og:${name}" content="${content}" />`);
}

function renderDocument(page: Page): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${!page.isIndexable && html`<meta name="robots" content="noindex" />`}
        <meta name="twitter:card" content="summary_large_image" />
        ${renderPreviewTags(page)}
        <link rel="icon" href="/app/favicon.ico" />
        <title>${page.title} · Semestay</title>
        ${fontLinks} ${new Html(`<style>${pageStyles}${page.styles ?? ''}</style>`)}
      </head>
      <body>
        <header><a href="/app">${logo} Semestay</a></header>
        <main>${page.content}</main>
        <footer>${footerLinks}</footer>
      </body>
    </html>`;
}

export function sendPage(response: Response, page: Page): void {
  response.setHeader('Cache-Control', 'no-store');
  response.status(page.status ?? 200).send(renderDocument(page).markup);
}
