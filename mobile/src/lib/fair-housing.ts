const PROTECTED_GROUP = [
  'kids|children|bab(?:y|ies)|families|pregnant',
  'christians?|muslims?|jews|jewish|hindus?|catholics?|atheists?',
  '(?:white|black)(?:s| (?:people|tenants?|students?))|caucasians?|asians?|hispanics?|latinos?',
  'arabs?|indians?|americans?|foreigners?|immigrants?|international students?',
  'disabled|disabilit(?:y|ies)|handicapped|wheelchairs?|(?:service|support) (?:animals?|dogs?)',
  'gays?|lesbians?|transgender',
].join('|');

/** "No wheelchair access" describes the home, not the tenant. */
const NOT_A_FEATURE = '(?! (?:access|ramp|parking|lift|gate|restaurant|food|live))';

const PREFERENCE_PATTERN = new RegExp(
  [
    `\\b(?:no|not (?:suitable )?for|prefer|only) (?:${PROTECTED_GROUP})\\b${NOT_A_FEATURE}`,
    `\\b(?:${PROTECTED_GROUP}|adults|english speakers|citizens) (?:only|preferred)\\b`,
    '\\bable[- ]bodied\\b',
  ].join('|'),
  'i',
);

/** The first phrase that states a preference on a protected trait. An English-only heuristic. */
export function findDiscriminatoryPhrase(text: string): string | undefined {
  return PREFERENCE_PATTERN.exec(text.replace(/[^\S\n]+/g, ' '))?.[0];
}
