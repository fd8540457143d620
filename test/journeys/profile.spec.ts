import { generatePhoto } from '../support/listings';
import { createUser } from '../support/users';
import { expectSwipeTab, getField, pressButton } from './account-actions';
import { fillDateRange, getSheet } from './app-actions';
import { expect, test } from './fixtures';

test('Profile Setup stores the photo, the roommate search and the quiz', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server, { name: '' });
  const quiz = [1, 2, 3, 4, 5, 4, 3, 2];
  const page = await openApp(user);
  const roommateSwitch = page.getByRole('switch', { name: 'Looking for roommates' });
  await expect(roommateSwitch).toBeInViewport();

  const pendingFileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  const fileChooser = await pendingFileChooser;
  await fileChooser.setFiles({
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await generatePhoto(),
  });
  await getField(page, 'Full name').fill('Zoë Chen');
  await roommateSwitch.click();
  await pressButton(page, 'City: Anywhere');
  await getField(page, 'City name').fill('ann arb');
  await pressButton(page, 'Ann Arbor, MI');
  await fillDateRange(page, 'Dates', '2027-05-15', '2027-08-20');
  await getField(page, 'Budget a month (USD)').fill('1,050');
  await pressButton(page, 'Continue');
  for (const [index, answer] of quiz.entries()) {
    await page
      .getByRole('radiogroup')
      .nth(index)
      .getByRole('radio', { name: String(answer) })
      .click();
  }
  await pressButton(page, 'Next');
  await pressButton(page, 'Finish');

  await expectSwipeTab(page);
  expect(await user.get('/me')).toMatchObject({
    name: 'Zoë Chen',
    photoUrl: expect.stringContaining('/media/'),
    lookingForRoommates: true,
    roommateCity: 'Ann Arbor, MI',
    roommateFrom: '2027-05-15',
    roommateTo: '2027-08-20',
    roommateBudgetCents: 105000,
    quiz,
  });
});

test('editing a verified name warns, then removes the ID badge', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, { idStatus: 'verified' }), '/profile');
  await expect(page.getByText('ID verified')).toBeVisible();
  await pressButton(page, 'Edit profile');
  await getField(page, 'Full name').fill('Samuel Rivera');
  await expect(page.getByText('A new name removes your ID badge')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Samuel Rivera' })).toBeVisible();
  await expect(page.getByText('ID verified')).toBeHidden();
});

test('the quiz asks before Back drops an answer', async ({ server, openApp }) => {
  const page = await openApp(await createUser(server), '/profile');
  await pressButton(page, 'Lifestyle quiz 0 of 8');
  await page.getByRole('radio', { name: 'Spotless' }).click();
  await pressButton(page, 'Back');
  await getSheet(page, /Discard/)
    .getByRole('button', { name: 'Keep editing' })
    .click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Lifestyle quiz 1 of 8' })).toBeVisible();
});
