import { createUser } from '../support/users';
import { pressButton } from './account-actions';
import { expectScreenText } from './booking-actions';
import { test } from './fixtures';
import { chooseOnVendorPage, completeIdentityCheck } from './payment-actions';

test('an abandoned identity check is continued', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/identity');
  await completeIdentityCheck(page, 'Finish later');

  await pressButton(page, 'Continue the check');
  await chooseOnVendorPage(page, 'Pass the check');

  await expectScreenText(page, 'Identity verified');
});
