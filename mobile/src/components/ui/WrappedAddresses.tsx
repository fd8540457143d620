import { Fragment, type ReactNode } from 'react';
import { isBrowser } from '@/lib/browser';
import { useIsExtraLargeText } from './FontScaleLimit';

/** The positions before the @ and the dots inside an email address or a host name. */
const BREAK_POSITION = /(?<=\S)(?=@|\.[a-z])/i;
const ZERO_WIDTH_SPACE = '\u200B';
/** A browser can copy any text, and a zero-width space would be copied with it. */
const breakOpportunity = isBrowser ? <wbr /> : ZERO_WIDTH_SPACE;

export function hasAddress(text: string): boolean {
  return BREAK_POSITION.test(text);
}

/** At very large sizes an address is wider than a phone, so it may wrap before a separator. */
export function WrappedAddresses({ text }: { text: string }): ReactNode {
  if (!useIsExtraLargeText()) return text;
  return text.split(BREAK_POSITION).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && breakOpportunity}
      {part}
    </Fragment>
  ));
}
