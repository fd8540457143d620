import { palettes } from './tokens';

/** In points. iOS takes page margins as a print option; Android and browsers read `@page`. */
export const PAGE_MARGIN = 54;

const { foreground, muted, accent, outline } = palettes.light;

export const printStylesheet = `
  @page { margin: ${PAGE_MARGIN}pt; }
  body { margin: 0; color: ${foreground}; font: 10.5pt/1.5 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { color: ${accent}; font-size: 13pt; font-weight: 900; }
  aside {
    position: fixed; top: 42%; width: 100%; color: ${muted}; opacity: 0.15; font-size: 64pt;
    font-weight: 900; text-align: center; text-transform: uppercase; transform: rotate(-30deg);
  }
  h1 { margin: 2pt 0 10pt; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 14pt 0 3pt; font-size: 11.5pt; break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  table { width: 100%; margin-top: 6pt; border-collapse: collapse; break-inside: avoid; }
  th, td { padding: 4pt 0; border-top: 0.5pt solid ${outline}; text-align: left; vertical-align: top; }
  th { width: 112pt; padding-right: 8pt; color: ${muted}; font-weight: 400; }
`;
