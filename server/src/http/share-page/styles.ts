/** The page loads no script or font, so a link opens at once on any phone. */
export const sharePageStyles = `
:root { color-scheme: light dark; --page: #fff; --raised: #f6f5f3; --text: #1c1a19;
  --soft: #625d59; --accent: #c63c12; --on-accent: #fff; --good: #15744a; --good-wash: #e6f6ee; }
@media (prefers-color-scheme: dark) {
  :root { --page: #161514; --raised: #22201e; --text: #f4f2f0; --soft: #aba49e;
    --accent: #ff8352; --on-accent: #1c1a19; --good: #52cc8f; --good-wash: #163025; }
}
* { box-sizing: border-box; margin: 0; }
body { max-width: 600px; margin: 0 auto; background: var(--page); color: var(--text);
  font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 16px; color: var(--accent); font-size: 1.25rem; font-weight: 900; }
main { display: flex; flex-direction: column; gap: 16px; padding: 0 16px 16px; }
h1 { font-size: 1.75rem; line-height: 1.2; font-weight: 900; }
h2 { font-size: 1.25rem; font-weight: 800; }
.gallery { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery img { flex: 1 0 88%; min-width: 0; aspect-ratio: 4 / 3; object-fit: cover;
  border-radius: 24px; background: var(--raised); scroll-snap-align: center; }
.price strong { color: var(--text); font-size: 1.375rem; font-weight: 900; }
.price, .soft { color: var(--soft); }
.text { white-space: pre-line; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }
.chips li { padding: 8px 14px; border-radius: 999px; background: var(--raised);
  font-size: 0.875rem; font-weight: 700; }
.notice { padding: 16px; border-radius: 18px; background: var(--good-wash); color: var(--good); }
footer { position: sticky; bottom: 0; padding: 12px 16px 16px; background: var(--page); }
footer a { display: block; padding: 17px; border-radius: 18px; background: var(--accent);
  color: var(--on-accent); font-weight: 800; text-align: center; text-decoration: none; }
`;
