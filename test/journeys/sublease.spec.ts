import { generateEmail, readCode, TEST_PASSWORD } from '../support/accounts';
import type { TestServer } from '../support/test-server';
import { expectBookingStatus, expectScreenText } from './booking-actions';
import { expect, test } from './fixtures';
import { createKeyboardDriver, type KeyboardDriver } from './keyboard-actions';
import { chooseOnVendorPage } from './payment-actions';

const LISTING_TITLE = 'Attic room on Hill Street';

async function signUp(driver: KeyboardDriver, server: TestServer, name: string) {
  const email = generateEmail();
  await driver.pressButton('Skip');
  await driver.pressButton('Finish');
  await driver.pressButton('Create an account');
  await expectScreenText(driver.page, 'Create your account');
  await driver.typeText('Email', email);
  await driver.typeText('Password', TEST_PASSWORD);
  await driver.pressButton('Send code');
  await expect(driver.page).toHaveURL(/verify/);
  await driver.typeText('Code', await readCode(server, email));
  await driver.typeText('Full name', name);
  await driver.pressButton('Continue');
  await driver.pressButton('Next');
  await driver.pressButton('Finish');
}

async function publishListing(provider: KeyboardDriver) {
  await provider.activateControl('tab', /^My Listings/);
  await provider.pressButton('New');
  await provider.pressButton(/^City:/);
  await provider.typeText('City name', 'ann arbor');
  await provider.submitSheet('Ann Arbor, MI');
  await provider.typeText('Street address', '412 Hill Street');
  await provider.activateControl('radio', /^Private room/);
  await provider.pressButton('Continue');

  await provider.typeText('Monthly rent (USD)', '950');
  await provider.typeText('Deposit (USD)', '500');
  await provider.pressButton(/^Available dates:/);
  await provider.pressButton('1');
  await provider.pressButton('30');
  await provider.submitSheet('Use these dates');
  await provider.pressButton('Continue');

  await provider.typeText('Title', LISTING_TITLE);
  await provider.typeText('Description', 'A quiet room with a skylight.');
  await provider.pressButton('Continue');
  await expectScreenText(provider.page, 'Rules and consent');
  await provider.pressButton('Continue');
  await expectScreenText(provider.page, 'Add photos');
  await provider.pressButton('Continue');
  await provider.pressButton('Publish');
  await provider.pressButton('Done');
  await expect(provider.page.getByRole('article', { name: LISTING_TITLE })).toBeVisible();
}

async function swipeAndRequest(tenant: KeyboardDriver) {
  await expect(tenant.page.getByTestId('top-card')).toContainText(LISTING_TITLE);
  await tenant.pressButton('Save');
  await tenant.activateControl('tab', /^Profile/);
  await tenant.pressButton('Saved');
  await tenant.pressButton(new RegExp(`^${LISTING_TITLE}`));
  await tenant.pressButton('Request to book');
  await tenant.pressButton('All available dates');
  await tenant.pressButton('Send request');
  await expectBookingStatus(tenant.page, 'Awaiting answer');
}

async function signAgreement(driver: KeyboardDriver, name: string) {
  await driver.typeText('Your full name', name);
  await driver.activateControl('checkbox', /^I agree/);
  await driver.pressButton('Sign agreement');
  await expectScreenText(driver.page, /signed.*What happens next/);
}

test('two new accounts complete a sublease through the screens, by keyboard alone', async ({
  server,
  openApp,
}) => {
  test.slow();
  const provider = createKeyboardDriver(await openApp(null, '/', { isFreshInstall: true }));
  const tenant = createKeyboardDriver(await openApp(null, '/', { isFreshInstall: true }));

  await test.step('the provider signs up and lists a room', async () => {
    await signUp(provider, server, 'Maya Chen');
    await publishListing(provider);
  });

  await test.step('the tenant signs up, swipes and requests it', async () => {
    await signUp(tenant, server, "Robin O'Test");
    await swipeAndRequest(tenant);
  });

  await test.step('the provider accepts, sends the agreement and signs', async () => {
    await provider.pressButton(/1 request/);
    await provider.pressButton('Accept');
    await provider.submitSheet('Accept request');
    await provider.pressButton('Send agreement');
    await provider.submitSheet('Send and review');
    await signAgreement(provider, 'Maya Chen');
  });

  await test.step('the tenant signs, pays and moves in', async () => {
    await tenant.pressButton('Review and sign');
    await signAgreement(tenant, 'robin  o’test');
    await tenant.pressButton('Pay now');
    await tenant.pressButton('Pay $1,450.00');
    await tenant.submitSheet('Confirm payment');
    await tenant.pressButton('Confirm move-in');
    await tenant.submitSheet('Yes, release $1,450.00');
    await expectScreenText(tenant.page, 'You have moved in.');
  });

  await test.step('the provider verifies their identity and is paid', async () => {
    await provider.pressButton('Back');
    await provider.pressButton('Verify identity');
    await expectScreenText(provider.page, '$1,450.00 is held for you');
    await provider.pressButton('Verify identity');
    await provider.activateControl('checkbox', /^I agree to this check/);
    await provider.pressButton('Continue to the ID check');
    await chooseOnVendorPage(provider.page, 'Pass the check');
    await expectScreenText(provider.page, 'Paid out so far$1,450.00');
  });

  expect(await server.listProcessorRecords()).toMatchObject([
    { kind: 'charge', amountCents: 1450_00 },
    { kind: 'transfer', amountCents: 1450_00 },
  ]);
});
