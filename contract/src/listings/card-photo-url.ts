/** The URL of the card-size variant (under 100 kB) of a public or signed photo URL. */
export function toCardPhotoUrl(url: string): string {
  if (url.endsWith('size=card')) return url;
  return `${url}${url.includes('?') ? '&' : '?'}size=card`;
}
