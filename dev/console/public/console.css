* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1160px;
  margin: 0 auto;
  padding: 32px 16px 96px;
  background: var(--page);
  color: var(--foreground);
  font:
    16px/22px Inter,
    system-ui,
    sans-serif;
}

h1 {
  font-size: 28px;
  font-weight: 900;
  line-height: 34px;
}

h1 span {
  color: var(--accent);
}

h2 {
  font-size: 20px;
  font-weight: 800;
}

main,
main > div,
section {
  display: grid;
  gap: 16px;
  align-content: start;
}

main {
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  margin-top: 24px;
}

section {
  gap: 12px;
  padding: 20px;
  border-radius: 24px;
  background: var(--raised);
}

ul {
  padding: 0;
  list-style: none;
}

li {
  padding: 12px 0;
  border-top: 1px solid var(--hairline);
}

code {
  font-size: 14px;
  font-weight: 700;
  user-select: all;
}

time {
  font-size: 22px;
  font-weight: 900;
  font-variant-numeric: tabular-nums;
}

mark {
  padding: 2px 6px;
  border-radius: 8px;
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 800;
  user-select: all;
}

button,
header a {
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--page);
  color: inherit;
  font: inherit;
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

button:active {
  scale: 0.97;
}

button::first-letter {
  text-transform: uppercase;
}

header a {
  background: var(--accent);
  color: var(--on-accent);
}

.message a {
  color: var(--accent);
}

.row,
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.row {
  justify-content: space-between;
}

.hint {
  color: var(--muted);
  font-size: 14px;
}

.badge {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--note-wash);
  color: var(--note);
  font-size: 12px;
  font-weight: 700;
}

.message {
  margin-top: 6px;
  font-size: 14px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#status:not(:empty) {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 18px;
  background: var(--foreground);
  color: var(--page);
}

input {
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--page);
  color: inherit;
  font: inherit;
}
