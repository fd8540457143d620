import type { SafetyNotice } from '@semestay/contract/chat';
import * as terms from './scam-terms';

const SENTENCE_BOUNDARY = /(?<=[.!?;])\s+|\n+|\s+but\s+/;
const CLAUSE_BOUNDARY = /,\s+|\s+(?:so|and|just|please|[-–—])\s+/;

/** An English-language heuristic: it warns the recipient, and never stops a message. */
export function detectSafetyNotice(body: string): SafetyNotice | undefined {
  const text = normalizeText(body);
  if (asksForSignInCode(text)) return 'sign_in_code';
  if (asksForOutsidePayment(text)) return 'outside_payment';
  return undefined;
}

function normalizeText(body: string): string {
  return body
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’]/gu, '')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .toLowerCase();
}

/** True when a clause has `pattern` with no negation before it, unlike "I don't use Zelle". */
function isAffirmed(sentence: string, pattern: RegExp): boolean {
  return sentence.split(CLAUSE_BOUNDARY).some((clause) => {
    const matchIndex = clause.search(pattern);
    return matchIndex >= 0 && !terms.negation.test(clause.slice(0, matchIndex));
  });
}

function asksForSignInCode(text: string): boolean {
  if (!terms.anyCode.test(text)) return false;
  const mentionsDelivery = terms.codeDelivery.test(text);
  return text.split(SENTENCE_BOUNDARY).some((sentence) => {
    if (!isAffirmed(sentence, terms.disclosureRequest)) return false;
    if (terms.signInCode.test(text)) return !terms.householdCode.test(sentence);
    return mentionsDelivery && !terms.householdCode.test(text);
  });
}

function asksForOutsidePayment(text: string): boolean {
  if (!terms.paymentMethod.test(text) && !terms.outsideApp.test(text)) return false;
  if (terms.sharedExpense.test(text) && !terms.housingPayment.test(text)) return false;

  const mentionsPayment = terms.payment.test(text) || terms.housingPayment.test(text);
  return text.split(SENTENCE_BOUNDARY).some((sentence) => {
    if (isAffirmed(sentence, terms.scamWarning)) return false;
    if (isAffirmed(sentence, terms.paymentMethod)) {
      return mentionsPayment || terms.methodOffer.test(sentence);
    }
    return mentionsPayment && isAffirmed(sentence, terms.outsideApp);
  });
}
