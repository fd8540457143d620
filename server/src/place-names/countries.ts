const displayNames = new Intl.DisplayNames('en', { type: 'region' });
const namesByCountry: Record<string, string> = {};

const ALIASES_BY_COUNTRY: Record<string, string[]> = {
  AE: ['UAE'],
  BR: ['Brasil'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  HK: ['Hong Kong'],
  IT: ['Italia'],
  KR: ['Korea'],
  NL: ['The Netherlands', 'Holland'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'United States of America'],
};

export function getCountryName(countryCode: string): string {
  return (namesByCountry[countryCode] ??= displayNames.of(countryCode) ?? countryCode);
}

export function usesLatinScript(countryCode: string): boolean {
  return new Intl.Locale('und', { region: countryCode }).maximize().script === 'Latn';
}

/** The ways to write a country: "US", "United States" and "USA". */
export function listCountryNames(countryCode: string): string[] {
  return [countryCode, getCountryName(countryCode), ...(ALIASES_BY_COUNTRY[countryCode] ?? [])];
}
