import { createEndedStay } from '../support/bookings';
import { getField, pressButton } from './account-actions';
import { dropNextResponse } from './app-actions';
import { expectBookingStatus, expectScreenText, getGroup } from './booking-actions';
import { expect, test } from './fixtures';

test('a contested deduction shows the ruling of support', async ({ server, openApp }) => {
  const { id, path, tenant, provider } = await createEndedStay(server);
  await provider.post(`${path}/deposit/return`, {
    deductions: [{ description: 'Repainting', amountCents: 200_00 }],
  });
  const page = await openApp(tenant, `/booking/${id}/deposit`);

  await pressButton(page, 'Contest deductions');
  await getField(page, 'Why do you disagree?').fill('The marks were there at move-in.');
  await pressButton(page, 'Send to support');
  await expectBookingStatus(page, 'Under review');

  await server.database.execute(
    "SELECT support.rule_on_deposit($1, 45000, 'Mostly normal wear.')",
    [id],
  );
  await server.runDueWork();
  await pressButton(page, 'Deposit $450.00 back to you');
  await expect(getGroup(page, 'Deposit breakdown')).toContainText(
    'Restored by support+$150.00Back to you$450.00',
  );
});

test('a review stays hidden until both have written, then shows on the profile', async ({
  server,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id, path, tenant, provider } = await createEndedStay(server);
  const page = await openApp(tenant, `/booking/${id}`);

  await pressButton(page, /^Write a review/);
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await getField(page, 'What should others know? (optional)').fill('Maya answers within the hour.');
  await dropNextResponse(page, '/reviews');
  await pressButton(page, 'Submit review');
  await expectScreenText(page, 'Thanks for your review');
  await pressButton(page, 'View booking');
  await expectScreenText(page, 'Your review stays hidden until Maya Chen writes one');

  await provider.post(`${path}/reviews`, { rating: 5, body: 'Left the room spotless.' });
  await pressButton(page, /Maya Chen gave you 5 of 5 stars$/);
  await expectScreenText(page, 'Left the room spotless.');

  await pressButton(page, /^Maya Chen/);
  await expectScreenText(page, '4.0 out of 5, from 1 paid stay');
  await expectScreenText(page, 'Maya answers within the hour.');
});
