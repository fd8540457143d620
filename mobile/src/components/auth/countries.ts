import { normalizePastedText } from '@semestay/contract/core';
import countryNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

interface Country {
  code: CountryCode;
  name: string;
  /** With its plus sign: "+44". */
  callingCode: string;
}

// On Hermes, localeCompare builds a native collator for every comparison.
const nameCollator = new Intl.Collator('en');

export function getCountry(code: CountryCode): Country {
  return { code, name: countryNames[code], callingCode: `+${getCountryCallingCode(code)}` };
}

function foldText(text: string): string {
  return normalizePastedText(text)
    .normalize('NFD')
    .replace(/[\p{M}.+'’]/gu, '')
    .toLowerCase();
}

/** Other names that people search by. */
const countryAliases: Partial<Record<CountryCode, string[]>> = {
  AE: ['UAE'],
  CD: ['DRC'],
  CI: ['Ivory Coast', 'Côte d’Ivoire'],
  CV: ['Cape Verde'],
  CZ: ['Czech Republic', 'Czechia'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  MM: ['Burma'],
  NL: ['Holland', 'The Netherlands'],
  SA: ['KSA'],
  SZ: ['Swaziland'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
};

/**
 * Matches an English or native name, an ISO code or a calling code, with whole matches first.
 * An empty `query` matches every country.
 */
export function searchCountries(query: string): Country[] {
  const foldedQuery = foldText(query);
  return getCountries()
    .map(getCountry)
    .flatMap((country) => {
      const { code, name, callingCode } = country;
      const terms = [
        name,
        nativeNames[code],
        code,
        callingCode,
        ...(countryAliases[code] ?? []),
      ].map(foldText);
      const isMatch = terms.some((term) => term.includes(foldedQuery));
      return isMatch ? { ...country, rank: terms.includes(foldedQuery) ? 0 : 1 } : [];
    })
    .sort(
      (first, second) => first.rank - second.rank || nameCollator.compare(first.name, second.name),
    );
}
