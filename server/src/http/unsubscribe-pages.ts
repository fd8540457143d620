import { sharePageStyles } from './share-page/styles';

const buttonStyles = `button { width: 100%; padding: 17px; border: 0; border-radius: 18px;
  background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 800; }`;

/** Every argument is a constant of this file, so nothing needs escaping. */
function renderPage(title: string, message: string, actionHtml = ''): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="/app/favicon.ico">
<title>${title} · Semestay</title>
<style>${sharePageStyles}${buttonStyles}</style>
<header>Semestay</header>
<main><h1>${title}</h1><p class="soft">${message}</p>${actionHtml}</main>
</html>`;
}

export const unsubscribePages = {
  // A form without an action posts to the page's own URL, which holds the token.
  question: renderPage(
    'Stop emails about new places?',
    'Your saved searches stay, and you still get their alerts in the app.',
    '<form method="post"><button>Unsubscribe</button></form>',
  ),
  confirmation: renderPage(
    'You’re unsubscribed',
    'You can switch the email back on under Saved searches in your profile.',
  ),
  unknownToken: renderPage(
    'This link no longer works',
    'You can switch the email off under Saved searches in your profile.',
  ),
};
