import { expect, type Page } from '@playwright/test';
import { phoneViewport } from '../support/chromium';

const phoneVariant = { viewport: phoneViewport, colorScheme: 'light', textSize: '100%' } as const;
const smallVariant = { ...phoneVariant, viewport: { width: 360, height: 640 } } as const;
const largeTextVariant = { ...phoneVariant, textSize: '200%' } as const;

const variants = {
  light: phoneVariant,
  dark: { ...phoneVariant, colorScheme: 'dark' },
  full: phoneVariant,
  small: smallVariant,
  'small-dark': { ...smallVariant, colorScheme: 'dark' },
  wide: { ...phoneVariant, viewport: { width: 1280, height: 800 } },
  'large-text': largeTextVariant,
  'large-text-full': largeTextVariant,
  'small-dark-large-text': { ...smallVariant, colorScheme: 'dark', textSize: '200%' },
} as const;

export type VariantName = keyof typeof variants;

/** The variants that SCREEN_VARIANTS lists, or all of them. */
export const selectedVariantNames = (process.env.SCREEN_VARIANTS?.split(',') ??
  Object.keys(variants)) as VariantName[];

/** Resolves once images have loaded and the DOM has stayed the same for several frames. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    let previousHtml = '';
    for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT; frameCount += 1) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      const isImageLoading = [...document.images].some(
        (image) => !image.complete && image.loading !== 'lazy',
      );
      if (html !== previousHtml || isImageLoading) frameCount = 0;
      previousHtml = html;
    }
  });
}

/** How far the page, or its longest scroll view, can scroll. */
export function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter((element) => {
      const { overflowY, visibility } = getComputedStyle(element);
      return overflowY === 'auto' && visibility === 'visible';
    });
    return Math.max(
      ...[document.documentElement, ...scrollViews].map(
        (view) => view.scrollHeight - view.clientHeight,
      ),
    );
  });
}

/** Makes the window tall enough to show all scrolling content. */
async function expandToContent(page: Page) {
  const height = phoneViewport.height + (await measureHiddenHeight(page));
  await page.setViewportSize({ ...phoneViewport, height });
  await waitForStableLayout(page);
}

export async function applyVariant(page: Page, variantName: VariantName) {
  const { viewport, colorScheme, textSize } = variants[variantName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((size) => {
    document.documentElement.style.fontSize = size;
    // The app reads the text size again on a resize.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, textSize);
  // The app switches its theme in script; a public page does it in CSS.
  const hasDarkClass = colorScheme === 'dark' && new URL(page.url()).pathname.startsWith('/app');
  await expect(page.locator('html.dark')).toHaveCount(hasDarkClass ? 1 : 0);
  await waitForStableLayout(page);
  if (variantName.endsWith('full')) await expandToContent(page);
}
