import countryNames from 'countries-list/minimal/countries.en.min.json';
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
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

/** Matches a name, an ISO code or a calling code. An empty `query` matches every country. */
export function searchCountries(query: string): Country[] {
  const foldedQuery = foldText(query);
  return getCountries()
    .map(getCountry)
    .filter(({ code, name, callingCode }) =>
      foldText(`${name} ${code} ${callingCode}`).includes(foldedQuery),
    )
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}
