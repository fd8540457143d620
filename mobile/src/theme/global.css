@tailwind base;
@tailwind components;
@tailwind utilities;

/* Element selectors apply to the browser build alone. */
html.dark {
  color-scheme: dark;
}

body :focus-visible {
  outline: 2px solid var(--color-foreground);
  outline-offset: -2px;
}

/* A control's ring sits outside it, clear of its fill. A scroll region keeps the inner ring. */
body [role]:focus-visible {
  outline-offset: 2px;
}

/* A field shows focus with its own border, and a sheet's backdrop is not a control. */
body :is(input, textarea, [tabindex='-1']):focus-visible {
  outline: none;
}
