import type { Request } from 'express';
import { z } from 'zod';
import { html, Html } from '../../../server/src/http/pages/html';
import { pageStyles } from '../../../server/src/http/pages/styles';
import { parseInput } from '../../../server/src/refusal-error';

/** An accent of its own shows that the user has left Semestay. */
const vendorStyles = `:root { --accent: light-dark(#3547c4, #a5b0ff); }
  header { padding-block: 24px 16px; color: var(--accent); font-weight: 900; }`;

interface ChoicePage {
  vendor: string;
  title: string;
  text: string;
  /** One button for each. The first is the main one. */
  labelsByChoice: Record<string, string>;
}

export function renderChoicePage({ vendor, title, text, labelsByChoice }: ChoicePage): string {
  const buttons = Object.entries(labelsByChoice).map(
    ([choice, label], index) =>
      html`<button class="button ${index > 0 && 'outline'}" name="choice" value="${choice}">
        ${label}
      </button>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title} · ${vendor}</title>
      ${new Html(`<style>${pageStyles}${vendorStyles}</style>`)}
      <header>${vendor}</header>
      <main>
        <h1>${title}</h1>
        <p class="muted">${text}</p>
        <form method="post">${buttons}</form>
      </main>
    </html>`.markup;
}

export function parseChoice<Choice extends string>(
  request: Request,
  labelsByChoice: Record<Choice, string>,
): Choice {
  return parseInput(z.enum(Object.keys(labelsByChoice)), request.body?.choice) as Choice;
}
