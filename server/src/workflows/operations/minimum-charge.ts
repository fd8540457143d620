import type { Context } from '../../context';

export function getMinimumChargeCents({ paymentProcessor }: Context): number {
  return paymentProcessor?.minimumChargeCents ?? 0;
}
