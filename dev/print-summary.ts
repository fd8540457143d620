import type { DevBackend } from './start-dev-backend';

function formatColumns(rows: [string, string][]): string {
  const width = Math.max(...rows.map(([label]) => label.length));
  return rows.map(([label, text]) => `  ${label.padEnd(width)}  ${text}`).join('\n');
}

export function printSummary(backend: DevBackend, appAddresses: [string, string][] = []): void {
  const addresses = formatColumns([
    ...appAddresses,
    ['Dev console', `${backend.consoleUrl} (sign-up codes, clock, payments)`],
    ['API', backend.apiUrl],
  ]);
  console.log(`\nSemestay is running. Press Ctrl-C to stop it.\n\n${addresses}\n`);
  if (backend.testLogins.length === 0) return;

  const logins = formatColumns(
    backend.testLogins.map((login) => [login.contact, `${login.password}  ${login.description}`]),
  );
  console.log(`Test logins (email or phone, password)\n\n${logins}\n`);
}
