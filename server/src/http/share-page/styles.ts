export const sharePageStyles = `
.gallery { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery img { flex: 1 0 88%; min-width: 0; aspect-ratio: 4 / 3; object-fit: cover;
  border-radius: 24px; background: var(--raised); scroll-snap-align: center; }
.price strong { color: var(--foreground); font-size: 1.375rem; font-weight: 900; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }
.chips li { padding: 8px 14px; border-radius: 999px; background: var(--raised);
  font-size: 0.875rem; font-weight: 700; }
`;
