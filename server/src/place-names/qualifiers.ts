import { listCountryNames } from './countries';
import { listRegionNames } from './regions';
import { toSearchKey } from './search-keys';

interface QualifiedPlace {
  kind: string;
  cityName: string;
  countryCode: string;
  regionCode: string | null;
}

/** The search keys of all that may follow a place's name: its city, region and country, or some of them. */
export function listQualifierKeys({
  kind,
  cityName,
  countryCode,
  regionCode,
}: QualifiedPlace): string[] {
  const cities = kind === 'city' ? [''] : ['', toSearchKey(cityName)];
  const regions = ['', ...listRegionNames(countryCode, regionCode).map(toSearchKey)];
  const countries = ['', ...listCountryNames(countryCode).map(toSearchKey)];
  return cities.flatMap((city) =>
    regions.flatMap((region) => countries.map((country) => city + region + country)),
  );
}
