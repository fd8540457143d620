import { splitAtAddressBreaks } from '@semestay/contract/schemaless';
import { Fragment, type ReactNode } from 'react';
import { isBrowser } from '@/lib/browser';
import { useIsExtraLargeText } from './FontScaleLimit';

const ZERO_WIDTH_SPACE = '\u200B';
/** A browser can copy any text, and a zero-width space would be copied with it. */
const breakOpportunity = isBrowser ? <wbr /> : ZERO_WIDTH_SPACE;

/** At very large sizes an address is wider than a phone, so it may wrap before a separator. */
export function WrappedAddresses({ text }: { text: string }): ReactNode {
  if (!useIsExtraLargeText()) return text;
  return splitAtAddressBreaks(text).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && breakOpportunity}
      {part}
    </Fragment>
  ));
}
