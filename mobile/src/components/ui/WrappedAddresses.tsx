import { useIsExtraLargeText } from './FontScaleLimit';

/** The @ and the dots inside an email address or a host name. */
const SEPARATOR_PATTERN = /(?<=\S)(?:@|\.(?=[a-z]))/gi;
const ZERO_WIDTH_SPACE = '\u200B';

export function hasAddress(text: string): boolean {
  return text.search(SEPARATOR_PATTERN) >= 0;
}

/** At very large sizes an address is wider than a phone, so it may wrap before a separator. */
export function WrappedAddresses({ text }: { text: string }): string {
  return useIsExtraLargeText() ? text.replace(SEPARATOR_PATTERN, `${ZERO_WIDTH_SPACE}$&`) : text;
}
