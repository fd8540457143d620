import { tokenize } from 'linkifyjs';

export interface WebLink {
  url: string;
  /** In ASCII, so that a look-alike letter cannot imitate another site. */
  host: string;
}

export interface TextSegment {
  text: string;
  link?: WebLink;
}

/** Undefined unless `href` is a valid http or https URL. */
export function parseWebLink(href: string): WebLink | undefined {
  try {
    const url = new URL(href);
    if (!['http:', 'https:'].includes(url.protocol)) return undefined;
    return { url: url.href, host: encodeURI(url.hostname) };
  } catch {
    return undefined;
  }
}

export function splitAtLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => ({
    text: token.toString(),
    link: token.t === 'url' ? parseWebLink(token.toHref('https')) : undefined,
  }));
}
