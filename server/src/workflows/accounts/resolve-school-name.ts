import { accountRefusals } from '@semestay/contract/accounts';
import { Verifier } from 'academic-email-verifier';
import { createFieldRefusal } from '../../refusal-error';

/** The registries of these suffixes admit only educational institutions. */
const RESTRICTED_DOMAIN = /[^.]+\.(?:edu|ac\.uk|edu\.au)$/;

/** Registered before .edu was restricted, and not schools. */
const NON_SCHOOL_DOMAINS = ['america.edu', 'australia.edu', 'academia.edu', 'si.edu'];

/** The list names a school for a few suffixes, such as edu.tf, under which anyone can register. */
const SHARED_SUFFIX = /^(?:edu|ac|co)\.\w\w$/;

/** "cs.ox.ac.uk" → ["cs.ox.ac.uk", "ox.ac.uk"] */
function listCandidateDomains(domain: string): string[] {
  const labels = domain.split('.');
  return labels
    .slice(0, -1)
    .map((_label, index) => labels.slice(index).join('.'))
    .filter((candidate) => !SHARED_SUFFIX.test(candidate));
}

/**
 * Returns the name of the school that issued `email`, or throws a 400 refusal. A school that the
 * list lacks is named by its domain when that domain can only be a school's.
 */
export async function resolveSchoolName(email: string): Promise<string> {
  const domain = email.slice(email.indexOf('@') + 1);
  for (const candidate of listCandidateDomains(domain)) {
    // The list holds one name per line.
    const [name] = (await Verifier.getInstitutionName(`student@${candidate}`))
      .trim()
      .split(/\r?\n/);
    if (name) return name;
  }
  const schoolDomain = RESTRICTED_DOMAIN.exec(domain)?.[0];
  if (schoolDomain && !NON_SCHOOL_DOMAINS.includes(schoolDomain)) return schoolDomain;
  throw createFieldRefusal(accountRefusals.unknownSchool, 'email');
}
