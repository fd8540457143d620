const BREAK_POSITION = /(?<=\S)(?=@|\.[a-z])/i;

export function hasAddress(text: string): boolean {
  return BREAK_POSITION.test(text);
}

/** Splits `text` where an email address or a host name may wrap: before its @ and its dots. */
export function splitAtAddressBreaks(text: string): string[] {
  return text.split(BREAK_POSITION);
}
