import { createRequire } from 'node:module';
import path from 'node:path';
import express, { Router } from 'express';
import { html } from './html';

const FONTS_PATH = '/fonts';
const FONT_WEIGHTS = [400, 700, 900];
const fontDirectory = path.dirname(createRequire(import.meta.url).resolve('@fontsource/inter'));

/** Text shows in the system font until Inter arrives, and a browser fetches only the scripts used. */
export const fontLinks = FONT_WEIGHTS.map(
  (weight) => html`<link rel="stylesheet" href="${FONTS_PATH}/${weight}.css" />`,
);

export const fontRouter = Router().use(
  FONTS_PATH,
  express.static(fontDirectory, { index: false, maxAge: '30d' }),
);
