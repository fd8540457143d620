import { z } from 'zod';
import { formatMoney } from './format-money';
import { limits } from './limits';
import { normalizePastedText } from './text';

const negativeMessage = 'An amount cannot be negative.';

export const centsSchema = z
  .number('Enter an amount.')
  .max(limits.amountCents, `The most you can enter is ${formatMoney(limits.amountCents)}.`)
  .min(0, negativeMessage)
  .int('An amount is a whole number of cents.');

// Each pattern captures the whole part and the optional fraction.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 950, 950.00, 950,5
  /^()[.,](\d{1,2})$/, // .50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,00
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 250,00
];

function normalizeAmount(typed: string): string {
  // U+066B and U+066C are the Arabic decimal and thousands separators.
  return normalizePastedText(typed)
    .replaceAll('\u066B', '.')
    .replaceAll('\u066C', ',')
    .replace(/^(?:USD|US\$|\$)\s*|\s*(?:USD|\$)$/gi, '');
}

function parseCents(amount: string): number | null {
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(amount);
    if (match) {
      const [, whole = '', fraction = ''] = match;
      return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    }
  }
  return null;
}

function describeInvalidAmount(amount: string): string {
  if (amount === '') return 'Enter an amount.';
  if (/^[-−]/.test(amount)) return negativeMessage;
  if (/^\d+\.\d{3}$/.test(amount)) {
    return `${amount} has three digits after the point. Use at most two decimals, and a comma for thousands.`;
  }
  if (/^[\d,]+[.,]\d{3,}$/.test(amount)) return 'Use at most two decimals.';
  return 'Use digits only, such as 950 or 1,250.00.';
}

/** An amount as a person types it, parsed to cents without floating-point arithmetic. */
export const typedAmountSchema = z
  .string()
  .transform((typed, context) => {
    const amount = normalizeAmount(typed);
    const cents = parseCents(amount);
    if (cents === null) {
      context.addIssue({ code: 'custom', message: describeInvalidAmount(amount) });
      return z.NEVER;
    }
    return cents;
  })
  .pipe(centsSchema);
