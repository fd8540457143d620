/** The app's palette, type scale and radii, as LOOK.md gives them. */
export const pageStyles = `
:root { color-scheme: light dark; --page: #fff; --raised: #f6f5f3; --foreground: #1c1a19;
  --muted: #625d59; --accent: #c63c12; --on-accent: #fff; --good: #15744a; --good-wash: #e6f6ee;
  --caution: #8a5a00; --caution-wash: #fff4d9; --bad: #be2138; --bad-wash: #fdecee;
  --outline: #8e8883; --hairline: #1c1a1917; }
@media screen and (prefers-color-scheme: dark) {
  :root { --page: #161514; --raised: #22201e; --foreground: #f4f2f0; --muted: #aba49e;
    --accent: #ff8352; --on-accent: #1c1a19; --good: #52cc8f; --good-wash: #163025;
    --caution: #f2be55; --caution-wash: #372b10; --bad: #ff8591; --bad-wash: #3c1c21;
    --outline: #7a746e; --hairline: #f4f2f017; }
}
* { box-sizing: border-box; margin: 0; }
body { max-width: 600px; margin: 0 auto; background: var(--page); color: var(--foreground);
  font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 12px 16px; }
header a { display: inline-flex; align-items: center; gap: 10px; min-height: 44px; color: inherit;
  font-size: 22px; font-weight: 900; text-decoration: none; }
main, form { display: flex; flex-direction: column; gap: 16px; }
main { padding: 4px 16px 16px; }
h1 { font-size: min(1.75rem, 42px); line-height: 1.2; font-weight: 900; }
h2 { font-size: min(1.25rem, 36px); line-height: 1.25; font-weight: 900; }
a { color: var(--accent); }
.muted { color: var(--muted); }
.text { white-space: pre-line; }
.notice { padding: 16px; border-radius: 18px; background: var(--good-wash); color: var(--good); }
.notice.caution { background: var(--caution-wash); color: var(--caution); }
.notice.bad { background: var(--bad-wash); color: var(--bad); }
.facts { padding: 4px 16px; border-radius: 24px; background: var(--raised); }
.facts div { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 12px 0; }
.facts div + div { border-top: 1px solid var(--hairline); }
.facts dt { flex: none; max-width: 100%; color: var(--muted); }
.facts dd { flex: 1 1 8em; font-weight: 700; text-align: right; }
.button { display: block; width: 100%; padding: 16px; border: 1px solid var(--accent);
  border-radius: 18px; background: var(--accent); color: var(--on-accent); font: inherit;
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
.button.outline { border-color: var(--outline); background: none; color: var(--foreground); }
.button:active { transform: scale(0.97); }
.field { display: flex; flex-direction: column; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 700; }
.field input { padding: 15px 16px; border: 1px solid var(--outline); border-radius: 18px;
  background: var(--page); color: inherit; font: inherit; }
.field input[aria-invalid=true] { border-color: var(--bad); }
.field p { color: var(--muted); font-size: 0.875rem; }
.field input[aria-invalid=true] + p { color: var(--bad); }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding-bottom: 16px; }
footer a { padding: 13px 12px; color: var(--muted); font-size: 0.875rem; }
@media print { footer { display: none; } }
.pinned { position: sticky; bottom: 0; padding: 12px 0; background: var(--page); }
`;
