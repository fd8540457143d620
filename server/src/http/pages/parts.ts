import { html, type Html } from './html';
import type { Page } from './layout';

interface Message {
  title: string;
  text: string;
  status?: number;
  /** A link or form that says what to do next. */
  action?: Html;
}

export function buildMessagePage({ title, text, status, action }: Message): Page {
  return {
    title,
    status,
    content: html`<h1>${title}</h1>
      <p class="muted">${text}</p>
      ${action}`,
  };
}

export function renderLinkButton(href: string, label: string): Html {
  return html`<a class="button" href="${href}">${label}</a>`;
}

/** Posts to the page's own URL, which keeps the token of its query string. */
export function renderPostButton(label: string): Html {
  return html`<form method="post"><button class="button">${label}</button></form>`;
}

export function renderFacts(valuesByLabel: Record<string, string>): Html {
  const rows = Object.entries(valuesByLabel).map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`,
  );
  return html`<dl class="facts">${rows}</dl>`;
}
