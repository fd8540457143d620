import { createBooking } from '../support/bookings';
import { proposeTerms } from '../support/proposals';
import { createUser } from '../support/users';
import { getField, pressButton } from './account-actions';
import { expectBookingStatus } from './booking-actions';
import { expect, test } from './fixtures';
import { submitSignature } from './signature-actions';

test('a signature in another name is refused with the name to type', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const tenant = await createUser(server, { name: 'Zoë Park' });
  const { id } = await createBooking(server, { state: 'agreement_sent', tenant });
  const page = await openApp(tenant, `/booking/${id}/agreement`);

  await pressButton(page, 'Go to signature');
  await expect(getField(page, 'Your full name')).toBeInViewport();
  await getField(page, 'Your full name').fill('Zoe Park');
  await page.getByRole('checkbox', { name: 'I agree', checked: false }).click();
  await pressButton(page, 'Sign agreement');

  await expect(page.getByRole('alert')).toContainText('Zoë Park');
  await expect(getField(page, 'Your full name')).toHaveValue('Zoe Park');
});

test('the browser prints the locked agreement with its text, signatures and hash', async ({
  server,
  openApp,
}) => {
  const houseRules = 'No <b>parties</b> & <img src=x> 100% quiet 🤫';
  const { id, path, tenant } = await createBooking(server, {
    state: 'signed',
    listingOverrides: { houseRules },
  });
  const agreement = await tenant.get(`${path}/agreement`);
  const page = await openApp(tenant, `/booking/${id}/agreement`, { hasOwnContext: true });
  // Headless Chromium shows no print dialog, so each frame reports what it would print.
  let printedText = '';
  await page.exposeFunction('recordPrintedText', (text: string) => (printedText = text));
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () =>
          window.recordPrintedText(target.contentDocument.body.textContent);
      },
      { capture: true },
    ),
  );

  await pressButton(page, 'Share as PDF');

  await expect.poll(() => printedText).toContain(houseRules);
  for (const field of [
    'tenantSignedName',
    'tenantSignedAt',
    'providerSignedAt',
    'providerId',
    'bodySha256',
  ]) {
    expect(printedText).toContain(agreement[field]);
  }
});

test("a proposal's agreement is shared as a draft", async ({ server, openApp }) => {
  const { id, path, tenant, provider } = await createBooking(server, { state: 'signed' });
  await proposeTerms(provider, path, { rentCents: 900_00 });
  const page = await openApp(tenant, `/booking/${id}/proposal`);

  await pressButton(page, 'Share draft as PDF');

  await expect(page.locator('#print-frame')).toHaveAttribute(
    'srcdoc',
    /<aside>draft<.*The rent is \$900\.00/s,
  );
});

test('a signed proposal whose response is lost counts as sent', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id, tenant } = await createBooking(server, { state: 'signed' });
  const page = await openApp(tenant, `/booking/${id}/change`);
  await page.route('**/proposals', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await getField(page, 'Monthly rent, in USD').fill('900');
  await pressButton(page, 'Review new agreement');
  await submitSignature(page, tenant, 'Sign and send');

  await expectBookingStatus(page, 'You proposed a change.');
});
