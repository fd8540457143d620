import { accountRefusals, formatContact } from '@semestay/contract/accounts';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { createFieldRefusal } from '../../refusal-error';

/** For a number that is new to us. A stored one is not checked, so that it goes on signing in. */
export function assertUsablePhone(phone: string): void {
  const { unusablePhone } = accountRefusals;
  const phoneNumber = parsePhoneNumberWithError(phone);
  if (phoneNumber.isNonGeographic() || phoneNumber.getType() === 'PREMIUM_RATE') {
    throw createFieldRefusal(unusablePhone, 'phone');
  }
  if (!phoneNumber.isValid()) {
    const message = `There is no such number as ${formatContact(phone)}. Check the country and the digits.`;
    throw createFieldRefusal(unusablePhone, 'phone', message);
  }
}
