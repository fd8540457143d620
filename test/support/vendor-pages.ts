/** Presses a button of a stand-in's page, and returns the URL to which the page redirects. */
export async function submitVendorPage(url: string, choice: string) {
  const body = new URLSearchParams({ choice });
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  if (response.status !== 303) throw new Error(`POST ${url} returned ${response.status}`);
  return response.headers.get('Location') as string;
}

export async function addInstrument(
  user,
  type: 'payment-method' | 'payout-account',
  choice: string,
) {
  const { url } = await user.post(`/me/${type}/setup`);
  return submitVendorPage(url, choice);
}
