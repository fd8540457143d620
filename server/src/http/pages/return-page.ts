import type { Response } from 'express';
import { html } from './html';
import { sendPage } from './layout';
import { buildMessagePage, renderLinkButton } from './parts';

/** The phone's browser sheet closes as soon as it is sent to the app's own scheme. */
export function sendReturnPage(response: Response, path: string): void {
  const appLink = `semestay:/${path}`;
  response.setHeader('Refresh', `0; url=${appLink}`);
  sendPage(
    response,
    buildMessagePage({
      title: 'Back to Semestay',
      text: 'If the app doesn’t open by itself, close this page or use a button below.',
      action: html`${renderLinkButton(appLink, 'Open the app')}
        <a class="button outline" href="/app${path}">Continue in the browser</a>`,
    }),
  );
}
