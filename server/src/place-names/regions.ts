// GeoNames identifies a region by an administrative code. Each entry gives the code that people
// write, then the region's name.
type Region = [code: string, name: string];

const REGIONS_BY_COUNTRY: Record<string, Record<string, Region>> = {
  US: {
    AL: ['AL', 'Alabama'],
    AK: ['AK', 'Alaska'],
    AZ: ['AZ', 'Arizona'],
    AR: ['AR', 'Arkansas'],
    CA: ['CA', 'California'],
    CO: ['CO', 'Colorado'],
    CT: ['CT', 'Connecticut'],
    DE: ['DE', 'Delaware'],
    DC: ['DC', 'District of Columbia'],
    FL: ['FL', 'Florida'],
    GA: ['GA', 'Georgia'],
    HI: ['HI', 'Hawaii'],
    ID: ['ID', 'Idaho'],
    IL: ['IL', 'Illinois'],
    IN: ['IN', 'Indiana'],
    IA: ['IA', 'Iowa'],
    KS: ['KS', 'Kansas'],
    KY: ['KY', 'Kentucky'],
    LA: ['LA', 'Louisiana'],
    ME: ['ME', 'Maine'],
    MD: ['MD', 'Maryland'],
    MA: ['MA', 'Massachusetts'],
    MI: ['MI', 'Michigan'],
    MN: ['MN', 'Minnesota'],
    MS: ['MS', 'Mississippi'],
    MO: ['MO', 'Missouri'],
    MT: ['MT', 'Montana'],
    NE: ['NE', 'Nebraska'],
    NV: ['NV', 'Nevada'],
    NH: ['NH', 'New Hampshire'],
    NJ: ['NJ', 'New Jersey'],
    NM: ['NM', 'New Mexico'],
    NY: ['NY', 'New York'],
    NC: ['NC', 'North Carolina'],
    ND: ['ND', 'North Dakota'],
    OH: ['OH', 'Ohio'],
    OK: ['OK', 'Oklahoma'],
    OR: ['OR', 'Oregon'],
    PA: ['PA', 'Pennsylvania'],
    RI: ['RI', 'Rhode Island'],
    SC: ['SC', 'South Carolina'],
    SD: ['SD', 'South Dakota'],
    TN: ['TN', 'Tennessee'],
    TX: ['TX', 'Texas'],
    UT: ['UT', 'Utah'],
    VT: ['VT', 'Vermont'],
    VA: ['VA', 'Virginia'],
    WA: ['WA', 'Washington'],
    WV: ['WV', 'West Virginia'],
    WI: ['WI', 'Wisconsin'],
    WY: ['WY', 'Wyoming'],
  },
  CA: {
    '01': ['AB', 'Alberta'],
    '02': ['BC', 'British Columbia'],
    '03': ['MB', 'Manitoba'],
    '04': ['NB', 'New Brunswick'],
    '05': ['NL', 'Newfoundland and Labrador'],
    '07': ['NS', 'Nova Scotia'],
    '08': ['ON', 'Ontario'],
    '09': ['PE', 'Prince Edward Island'],
    '10': ['QC', 'Quebec'],
    '11': ['SK', 'Saskatchewan'],
    '12': ['YT', 'Yukon'],
    '13': ['NT', 'Northwest Territories'],
    '14': ['NU', 'Nunavut'],
  },
  AU: {
    '01': ['ACT', 'Australian Capital Territory'],
    '02': ['NSW', 'New South Wales'],
    '03': ['NT', 'Northern Territory'],
    '04': ['QLD', 'Queensland'],
    '05': ['SA', 'South Australia'],
    '06': ['TAS', 'Tasmania'],
    '07': ['VIC', 'Victoria'],
    '08': ['WA', 'Western Australia'],
  },
};

/** The state or province code, for the countries whose addresses use one. */
export function findRegionCode(countryCode: string, adminCode: string): string | null {
  return REGIONS_BY_COUNTRY[countryCode]?.[adminCode]?.[0] ?? null;
}

/** The ways to write a region: "MI" and "Michigan". */
export function listRegionNames(countryCode: string, regionCode: string | null): string[] {
  const regions = Object.values(REGIONS_BY_COUNTRY[countryCode] ?? {});
  return regions.find(([code]) => code === regionCode) ?? [];
}
