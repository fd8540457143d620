import { expect, type Page } from '@playwright/test';
import { phoneViewport } from '../support/chromium';

const phoneVariant = { viewport: phoneViewport, colorScheme: 'light', textSize: '100%' } as const;

const variants = {
  light: phoneVariant,
  dark: { ...phoneVariant, colorScheme: 'dark' },
  full: phoneVariant,
  small: { ...phoneVariant, viewport: { width: 360, height: 640 } },
  wide: { ...phoneVariant, viewport: { width: 1280, height: 800 } },
  'large-text': { ...phoneVariant, textSize: '200%' },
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

/** Makes the window tall enough to show all scrolling content. */
async function expandToContent(page: Page) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ ...phoneViewport, height: phoneViewport.height + hiddenHeight });
  await waitForStableLayout(page);
}

export async function applyVariant(page: Page, variantName: VariantName) {
  const { viewport, colorScheme, textSize } = variants[variantName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
  // The app switches its theme in script; a public page does it in CSS.
  const hasDarkClass = colorScheme === 'dark' && new URL(page.url()).pathname.startsWith('/app');
  await expect(page.locator('html.dark')).toHaveCount(hasDarkClass ? 1 : 0);
  await waitForStableLayout(page);
  if (variantName === 'full') await expandToContent(page);
}
