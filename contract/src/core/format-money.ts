const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** 125000 → "$1,250.00" */
export function formatMoney(cents: number): string {
  return dollarFormat.format(cents / 100);
}

/** 125000 → "1250.00", the initial text of an amount field. */
export function formatAmountInput(cents: number): string {
  return (cents / 100).toFixed(2);
}
