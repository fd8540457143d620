import { createBooking } from '../support/bookings';
import { pressButton } from './account-actions';
import { expectScreenText, getGroup } from './booking-actions';
import { dropNextResponse, waitForScreenDownload } from './app-actions';
import { expect, test } from './fixtures';

test("Checkout warns until the landlord approves the provider's request", async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id, tenant, provider } = await createBooking(server, { state: 'signed' });
  const checkout = await openApp(tenant, `/booking/${id}/checkout`);
  await expectScreenText(checkout, 'No landlord consent yet');

  const page = await openApp(provider, `/booking/${id}`);
  await pressButton(page, 'Ask your landlord');
  await page.getByLabel('Landlord’s email').fill('pat@example.com');
  await dropNextResponse(page, '/landlord-consent');
  await pressButton(page, 'Send request');
  await expect(getGroup(page, 'Landlord consent')).toContainText('Awaiting an answer from pat@');

  const [mail] = await server.listMessages('pat@example.com');
  await page.goto(mail.text.match(/http\S+/)[0]);
  await page.getByLabel('Your full name').fill('Pat Ówner');
  await pressButton(page, 'Approve');
  await expectScreenText(page, /You approved this sublease[^]*Pat Ówner/);
  await expect(checkout.getByText('No landlord consent yet')).toBeHidden();
});

test('a tenant reaches the arrival instructions from the first tab, offline', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id, tenant, provider } = await createBooking(server, { state: 'paid_escrow' });
  const providerPage = await openApp(provider, `/booking/${id}`);
  await pressButton(providerPage, 'Write instructions');
  await providerPage.getByLabel('Door').fill('Side door, code 4821#');
  await pressButton(providerPage, 'Save instructions');
  await pressButton(providerPage, 'Arrival instructions Saved');
  await expect(getGroup(providerPage, 'Arrival instructions')).toContainText('4821#');

  const page = await openApp(tenant);
  const stayStrip = page.getByRole('button', { name: /Move in May 15/ });
  await stayStrip.waitFor();
  await waitForScreenDownload(page);
  await page.context().setOffline(true);
  await stayStrip.click();
  await expect(getGroup(page, 'Arrival instructions')).toContainText('Side door, code 4821#');
});
