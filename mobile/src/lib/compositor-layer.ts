import { isBrowser } from './browser';

/** Lets a browser move or fade a view without painting it again, as a phone always does. */
export const compositorLayerStyle: object = isBrowser ? { willChange: 'transform, opacity' } : {};
