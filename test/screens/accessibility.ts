import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';
import { applyVariant } from './variants';

declare const axe: typeof Axe;

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The rules of those tags whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

function listViolations(page: Page, tagsOrRules: string[]) {
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
    );
  }, tagsOrRules);
}

/** Checks a loaded screen, which starts in the light theme, against WCAG 2.2 AA in both themes. */
export async function expectNoViolations(page: Page) {
  await page.evaluate(axeSource);
  expect.soft(await listViolations(page, WCAG_22_AA_TAGS), 'light theme').toEqual([]);
  await applyVariant(page, 'dark');
  expect.soft(await listViolations(page, COLOR_RULES), 'dark theme').toEqual([]);
}
