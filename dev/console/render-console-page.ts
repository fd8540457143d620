import escapeHtml from 'escape-html';
import palette from '../../mobile/src/theme/palette.json' with { type: 'json' };
import type { ReceivedMessage } from '../stand-ins/message-store';
import { renderList } from './render-list';
import { renderPaymentSection, type ProcessorState } from './render-payment-section';

const HOURS_BY_CLOCK_STEP = {
  '1 hour': 1,
  '1 day': 24,
  '3 days': 72,
  '1 week': 168,
  '4 weeks': 672,
};

export interface TestLogin {
  contact: string;
  password: string;
  description: string;
}

export interface ConsoleLinks {
  appUrl: string;
  testLogins: readonly TestLogin[];
}

interface ConsoleState extends ConsoleLinks, ProcessorState {
  now: Date;
  messages: ReceivedMessage[];
}

function renderColorVariables(colors: object): string {
  const declarations = Object.entries(colors).map(([role, color]) => `--${role}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

function renderLogin({ contact, password, description }: TestLogin): string {
  return `<li>
    <div class="row"><code>${escapeHtml(contact)}</code><code>${escapeHtml(password)}</code></div>
    <p class="hint">${escapeHtml(description)}</p>
  </li>`;
}

function renderMessageText(text: string): string {
  return escapeHtml(text.trim())
    .replace(/https?:\/\/\S+/g, '<a href="$&" target="_blank">$&</a>')
    .replace(/(?<!\S)\d{6}\b/, '<mark>$&</mark>');
}

function renderMessage({ to, subject, text }: ReceivedMessage): string {
  return `<li>
    <div class="row">
      <strong>${escapeHtml(subject ?? 'Text message')}</strong>
      <span class="badge">${escapeHtml(to)}</span>
    </div>
    <p class="message">${renderMessageText(text)}</p>
  </li>`;
}

function renderClockSection(now: Date): string {
  const buttons = Object.entries(HOURS_BY_CLOCK_STEP).map(
    ([label, hours]) => `<button data-hours="${hours}">+ ${label}</button>`,
  );
  return `<section>
    <h2>Clock</h2>
    <p id="clock" data-refresh><time datetime="${now.toISOString()}">${now.toUTCString()}</time></p>
    <div class="buttons">${buttons.join('')}<button id="real-time">Real time</button></div>
    <p class="hint">Moving the clock runs every deadline, charge and payout due by then.</p>
  </section>`;
}

export function renderConsolePage(state: ConsoleState): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Semestay dev console</title>
  <style>
    ${renderColorVariables(palette.light)}
    @media (prefers-color-scheme: dark) { ${renderColorVariables(palette.dark)} }
  </style>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/console.css">
  <script type="module" src="/console.js"></script>
</head>
<body>
  <header class="row">
    <h1>Semestay <span>dev console</span></h1>
    <a href="${escapeHtml(state.appUrl)}" target="_blank">Open the app</a>
  </header>
  <main>
    <div>
      <section>
        <h2>Test logins</h2>
        ${renderList(state.testLogins.map(renderLogin), 'There is no demo data. Sign up in the app.')}
      </section>
      ${renderClockSection(state.now)}
      ${renderPaymentSection(state)}
    </div>
    <section>
      <h2>Mail and texts</h2>
      <div id="messages" data-refresh>
        ${renderList(state.messages.map(renderMessage), 'Nothing yet. Sign-up codes arrive here.')}
      </div>
    </section>
  </main>
  <p id="status" role="status"></p>
</body>
</html>`;
}
