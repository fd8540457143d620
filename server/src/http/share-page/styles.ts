export const sharePageStyles = `
.gallery { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery img { flex: 1 0 88%; min-width: 0; aspect-ratio: 4 / 3; object-fit: cover;
  border-radius: 24px; background: var(--raised); scroll-snap-align: center; }
h2 + .text { margin-top: -8px; }
.price strong { color: var(--foreground); font-size: 1.375rem; font-weight: 900; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }
.chips li { padding: 8px 14px; border-radius: 24px; background: var(--raised);
  font-size: 0.875rem; font-weight: 700; }
`;

/** The printed height fits both US Letter and A4, and the photo shrinks to keep it. */
export const flyerStyles = `${sharePageStyles}
.headline { color: var(--accent); font-size: 44px; line-height: 1; font-weight: 900; }
.cover { width: 100%; min-height: 0; aspect-ratio: 16 / 9; object-fit: cover; border-radius: 24px; }
.description { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 6; overflow: hidden; }
.price strong { font-size: min(2rem, 48px); }
.scan { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; margin-top: auto;
  padding: 12px; border: 2px solid var(--foreground); border-radius: 24px; }
.scan svg { display: block; width: 164px; border-radius: 8px; shape-rendering: crispEdges; }
.description ~ .scan svg { width: 280px; }
.scan div + div { display: flex; flex: 1 1 240px; flex-direction: column; gap: 6px; }
.scan a { font-size: 0.8125rem; }
@page { margin: 54pt; }
@media print {
  body { display: flex; flex-direction: column; max-width: none; height: 9.4in;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header, main { padding: 0; }
  main { flex: 1; min-height: 0; gap: 12px; padding-top: 8px; }
}
`;
