/* global document, DOMParser */
const REFRESH_INTERVAL_MS = 2000;
const MILLISECONDS_PER_HOUR = 3_600_000;

function showStatus(text) {
  document.querySelector('#status').textContent = text;
}

async function refreshSections() {
  const response = await fetch('/');
  const latestPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const section of document.querySelectorAll('[data-refresh]')) {
    const latestSection = latestPage.getElementById(section.id);
    // An unchanged section stays, so that selected text stays selected.
    if (!section.isEqualNode(latestSection)) section.replaceWith(latestSection);
  }
}

async function postCommand(path, body, successText) {
  showStatus('Working…');
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await refreshSections();
  showStatus(response.ok ? successText : (await response.json()).message);
}

function setClock(timestamp) {
  return postCommand('/clock', { now: new Date(timestamp) }, 'Clock set. All due work is done.');
}

function runButtonCommand({ id, dataset: { hours, path, body, success } }) {
  if (id === 'real-time') return setClock(Date.now());
  const contact = document.querySelector('#contact').value;
  if (path) return postCommand(path, { ...JSON.parse(body), contact }, success);
  return setClock(
    Date.parse(document.querySelector('time').dateTime) + hours * MILLISECONDS_PER_HOUR,
  );
}

function showConnectionError() {
  showStatus('The dev server did not answer. Start it, then reload this page.');
}

// Refreshing a section replaces its buttons, so one listener serves them all.
document.addEventListener('click', ({ target }) => {
  if (target.matches('button')) runButtonCommand(target).catch(showConnectionError);
});
setInterval(() => refreshSections().catch(showConnectionError), REFRESH_INTERVAL_MS);
